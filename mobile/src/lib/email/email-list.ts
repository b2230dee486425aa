import { createEmailSendsQuery, type EmailSend, isErased } from '@deckroam/domain';

import { logFailure } from '@/lib/async/log-failure';
import type { QueryCache } from '@/lib/backend/query-cache';
import { RecordList } from '@/lib/backend/record-list';
import { StoredValue } from '@/lib/storage/stored-value';
import type { QueueItem } from '@/lib/sync/queue-item';
import type { UserContext } from '@/lib/user-context';

export function isUndelivered({ status }: Pick<EmailSend, 'status'>): boolean {
  return status === 'failed' || status === 'bounced';
}

/** Lists the server's and the write queue's sends once each, newest first. */
export function mergeEmailSends(synced: EmailSend[], queueItems: Iterable<QueueItem>): EmailSend[] {
  const queued = [...queueItems].flatMap(({ operation, status, errorCode }) => {
    if (operation.type !== 'create' || operation.collection !== 'emailSends') return [];
    return status === 'failed' ? { ...operation.record, status, errorCode } : operation.record;
  });
  const sends = new Map([...queued, ...synced].map((send) => [send.id, send]));
  return [...sends.values()].sort((first, second) => second.createdAt - first.createdAt);
}

/** The user's sends on the server. The list stays live while one of them is `queued` there. */
export class EmailList extends RecordList<'emailSends'> {
  /** The sends that became failed or bounced, until the user opens them. */
  readonly unseenFailureIds: StoredValue<string[]>;
  private stopWatchingQueued: (() => void) | undefined;

  constructor(context: UserContext, queryCache: QueryCache) {
    super(context, queryCache, ['emailSends'], createEmailSendsQuery);
    this.unseenFailureIds = new StoredValue<string[]>(
      context.services.keyValueStore,
      context.getPath('unseen-email-failures'),
      [],
    );
  }

  start(): void {
    let previousSends = this.listRecords();
    this.subscribe(() => {
      const sends = this.listRecords();
      this.recordFailures(previousSends, sends).catch(logFailure);
      previousSends = sends;
      this.watchWhileQueued();
    });
    this.watchWhileQueued();
  }

  async markFailureSeen(sendId: string): Promise<void> {
    const unseenIds = this.unseenFailureIds.get();
    if (!unseenIds.includes(sendId)) return;
    await this.unseenFailureIds.set(unseenIds.filter((id) => id !== sendId));
  }

  private watchWhileQueued(): void {
    if (this.listRecords().some(({ status }) => status === 'queued')) {
      this.stopWatchingQueued ??= this.watch();
    } else {
      this.stopWatchingQueued?.();
      this.stopWatchingQueued = undefined;
    }
  }

  private async recordFailures(previousSends: EmailSend[], sends: EmailSend[]): Promise<void> {
    const previousIds = this.unseenFailureIds.get();
    const isNewFailure = (sendId: string) =>
      previousSends.some((previous) => previous.id === sendId && !isUndelivered(previous));
    const unseenIds = sends
      .filter((send) => isUndelivered(send) && !isErased(send))
      .map(({ id }) => id)
      .filter((id) => previousIds.includes(id) || isNewFailure(id));
    if (unseenIds.join() !== previousIds.join()) await this.unseenFailureIds.set(unseenIds);
  }
}
