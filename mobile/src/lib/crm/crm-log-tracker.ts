import { type CrmLogRequest, isErased, QUEUED_CRM_LOG_STATE } from '@deckroam/domain';

import { keepSubscribed } from '@/lib/backend/keep-subscribed';
import type { RecordList } from '@/lib/backend/record-list';
import { StoredValue } from '@/lib/storage/stored-value';
import type { UserContext } from '@/lib/user-context';

/** A logged request only supplies the contact's name, so the older ones are dropped. */
const MAX_LOGGED_REQUEST_COUNT = 200;

export interface TrackedRequest extends CrmLogRequest {
  /** It failed, and the user has not opened the meeting since. */
  isUnseenFailure: boolean;
}

/** The last known state of the user's requests on the server. Each `queued` one stays live. */
export class CrmLogTracker {
  /** Most recently changed first. */
  readonly requests: StoredValue<TrackedRequest[]>;
  private readonly queuedListeners = new Map<string, () => void>();

  constructor(
    private readonly context: UserContext,
    private readonly sessions: RecordList<'sessions'>,
  ) {
    const key = context.getPath('crm-log-requests');
    this.requests = new StoredValue<TrackedRequest[]>(context.services.keyValueStore, key, []);
  }

  start(): void {
    this.requests.store.subscribe(() => this.watchQueuedRequests());
    this.watchQueuedRequests();
  }

  findRequest(sessionId: string): TrackedRequest | undefined {
    return this.requests.get().find(({ id }) => id === sessionId);
  }

  /** Keeps one request live, whether or not it exists yet, until the returned function is called. */
  watchRequest(sessionId: string): () => void {
    return keepSubscribed<CrmLogRequest | null>(
      this.context,
      (onChange, onError) =>
        this.context.backend.watchRecord('crmLogRequests', sessionId, onChange, onError),
      async (request) => {
        if (request) await this.applyServerState(request);
      },
    );
  }

  async addCreatedRequest(request: CrmLogRequest): Promise<void> {
    // A tracked copy came from the server, so it is at least as new.
    if (!this.findRequest(request.id)) await this.saveRequest(request, false);
  }

  /** Marks a failed request as `queued`, which starts a listener for its real state. */
  async markRetried(sessionId: string): Promise<void> {
    const request = this.findRequest(sessionId);
    if (request?.status !== 'failed') return;
    await this.saveRequest({ ...request, ...QUEUED_CRM_LOG_STATE }, false);
  }

  async markFailureSeen(sessionId: string): Promise<void> {
    const request = this.findRequest(sessionId);
    if (request?.isUnseenFailure) await this.saveRequest(request, false);
  }

  /** Drops the logged requests, and reads the others again. */
  async reload(): Promise<void> {
    await this.requests.set(this.requests.get().filter(({ status }) => status !== 'logged'));
    for (const { id } of this.requests.get()) {
      const request = await this.context.backend.getRecord('crmLogRequests', id);
      if (request) await this.applyServerState(request);
    }
  }

  clear(): Promise<void> {
    return this.requests.set([]);
  }

  private async applyServerState(request: CrmLogRequest): Promise<void> {
    const previous = this.findRequest(request.id);
    const isUnseen = previous?.status !== 'failed' || previous.isUnseenFailure;
    await this.saveRequest(request, request.status === 'failed' && isUnseen && !isErased(request));
    const session = this.sessions.listRecords().find(({ id }) => id === request.id);
    if (request.status === 'logged' && session?.crmLogged === false) {
      await this.sessions.updateRecord(session.id, { crmLogged: true });
    }
  }

  private saveRequest(request: CrmLogRequest, isUnseenFailure: boolean): Promise<void> {
    const others = this.requests.get().filter(({ id }) => id !== request.id);
    const requests = [{ ...request, isUnseenFailure }, ...others];
    const dropped = requests
      .filter(({ status }) => status === 'logged')
      .slice(MAX_LOGGED_REQUEST_COUNT);
    return this.requests.set(requests.filter((tracked) => !dropped.includes(tracked)));
  }

  private watchQueuedRequests(): void {
    for (const [sessionId, stopListener] of this.queuedListeners) {
      if (this.findRequest(sessionId)?.status === 'queued') continue;
      stopListener();
      this.queuedListeners.delete(sessionId);
    }
    for (const { id, status } of this.requests.get()) {
      if (status === 'queued' && !this.queuedListeners.has(id)) {
        this.queuedListeners.set(id, this.watchRequest(id));
      }
    }
  }
}
