import { type Personalisation, UNKNOWN_CLIENT } from '@deckroam/domain';

import { StoredMap } from '@/lib/storage/stored-map';
import type { WriteQueue } from '@/lib/sync/write-queue';
import type { UserContext } from '@/lib/user-context';

import { formatClient } from './clients';

/** Keeps each Personalisation on the phone, and editable, until its meeting is saved. */
export class PersonalisationStore {
  readonly prepared: StoredMap<Personalisation>;

  constructor(
    private readonly context: UserContext,
    private readonly queue: WriteQueue,
  ) {
    const keyPrefix = context.getPath('personalisations/');
    this.prepared = new StoredMap(context.services.keyValueStore, keyPrefix);
  }

  /** Returns a new Personalisation, without storing it. */
  createBlank(presentationId: string): Personalisation {
    const { user } = this.context.profile.getState();
    return {
      id: this.context.createRecordId(),
      orgId: user.orgId,
      userId: user.id,
      presentationId,
      contactRef: null,
      ...UNKNOWN_CLIENT,
      values: {},
      skippedSlideIds: [],
      createdAt: this.context.services.clock.getTime(),
    };
  }

  /** Moves the Personalisation of a saved meeting to the write queue. Safe to repeat. */
  async consume(record: Personalisation): Promise<void> {
    await Promise.all([
      this.queue.add({
        id: record.id,
        title: `Client details: ${formatClient(record) || 'unnamed client'}`,
        operation: { type: 'create', collection: 'personalisations', record },
      }),
      this.prepared.delete(record.id),
    ]);
  }
}
