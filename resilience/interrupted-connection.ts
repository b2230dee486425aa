import type { CollectionName } from '@deckroam/domain';

import type { Backend } from '@/services/backend';

const ANSWERED_WRITE_COUNT = 2;

/**
 * A client's connection, which pauses at the third write to `collection`: after the write commits,
 * and before its reply. While it is paused, later writes are held too.
 */
export class InterruptedConnection {
  private resumption: Promise<void> | null = null;
  private releaseWrites = () => {};
  private writeCount = 0;

  constructor(private readonly collection: CollectionName) {}

  get isPaused(): boolean {
    return this.resumption !== null;
  }

  pause(): void {
    this.resumption = new Promise((resolve) => (this.releaseWrites = resolve));
  }

  resume(): void {
    this.resumption = null;
    this.releaseWrites();
  }

  readonly wrapBackend = (backend: Backend): Backend => ({
    ...backend,
    setRecord: async (collection, record) => {
      await this.resumption;
      await backend.setRecord(collection, record);
      if (collection !== this.collection || this.writeCount++ !== ANSWERED_WRITE_COUNT) return;
      this.pause();
      await this.resumption;
      // The emulators have stopped, so this rejects with the SDK's own error for an outage.
      await backend.setRecord(collection, record);
    },
  });
}
