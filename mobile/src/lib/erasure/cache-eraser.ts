import type { Organisation } from '@deckroam/domain';

import { UNPERSISTED_QUERY_SCOPE } from '@/lib/backend/query-cache';
import { ACTIVITY_QUERY_SCOPE } from '@/lib/email/email-activity';
import { REPORTS_QUERY_KEY } from '@/lib/reports/report-store';
import { StoredValue } from '@/lib/storage/stored-value';
import type { Workspace } from '@/lib/workspace';

export const MEETINGS_QUERY_KEY = [UNPERSISTED_QUERY_SCOPE, 'organisation-meetings'];

/** The stored last report holds no answer value, so it stays. */
const CLIENT_DATA_QUERY_KEYS = [[ACTIVITY_QUERY_SCOPE], REPORTS_QUERY_KEY, MEETINGS_QUERY_KEY];

type Caches = Pick<
  Workspace,
  'context' | 'queryCache' | 'sessions' | 'emails' | 'crmContacts' | 'crmLogs'
>;

/** Replaces the phone's copies of client data after an erasure, which does not name its client. */
export class CacheEraser {
  readonly appliedRevision: StoredValue<number>;

  constructor(private readonly caches: Caches) {
    const { services, getPath } = caches.context;
    this.appliedRevision = new StoredValue(services.keyValueStore, getPath('erasure-revision'), 0);
  }

  /** Reads nothing while the revision is unchanged. After a rejection, the next call repeats it. */
  async applyRevision({ erasureRevision = 0 }: Organisation): Promise<void> {
    if (erasureRevision === this.appliedRevision.get()) return;
    const { queryCache, sessions, emails, crmContacts, crmLogs } = this.caches;
    // The data is dropped at once. The promise waits only for the visible queries to refetch.
    for (const queryKey of CLIENT_DATA_QUERY_KEYS)
      void queryCache.client.resetQueries({ queryKey });
    await Promise.all([sessions.reload(), emails.reload(), crmContacts.clear(), crmLogs.reload()]);
    await queryCache.save();
    await this.appliedRevision.set(erasureRevision);
  }
}
