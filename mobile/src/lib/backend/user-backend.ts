import {
  AppError,
  assertUserActive,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CollectionName,
  type ErrorCode,
  getErrorCode,
  type QueryPage,
  type RecordOf,
  type RecordQuery,
  type User,
} from '@deckroam/domain';

import { throwIfCancelled } from '@/lib/async/run-transfer';
import { withTimeout } from '@/lib/async/with-timeout';
import type { Profile } from '@/lib/user-context';
import type { Backend, TokenClaims } from '@/services/backend';

const PAGE_SIZE = 200;

/** Publishing reads the manifest of every document that a presentation uses. */
const CALLABLE_TIMEOUT_MS = 60_000;

/** No answer arrived, so the request may or may not have taken effect. */
export function isOutage(code: ErrorCode | null): boolean {
  return code === 'unavailable' || code === 'timeout';
}

/** The user's account is deactivated or deleted. */
export function isAccountInactive(code: ErrorCode | null): boolean {
  return code === 'account-deactivated' || code === 'account-deleted';
}

/** Changes to the user's account that a request reveals. */
export interface UserBackendListener {
  /** Called before a call that had a stale token is repeated. */
  onTokenExchanged(profile: Profile): void;
  onAccountInactive(): void;
}

/**
 * The backend as one user. Every request has a timeout, and none is sent or answered once
 * `signal` is aborted or another user has signed in.
 */
export class UserBackend {
  constructor(
    private readonly backend: Backend,
    private readonly userId: string,
    private readonly signal: AbortSignal,
    private readonly listener: UserBackendListener,
  ) {}

  async call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const sendCall = () =>
      this.send(name, () => this.backend.call(name, input), CALLABLE_TIMEOUT_MS);
    try {
      return await sendCall();
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (isAccountInactive(errorCode)) this.listener.onAccountInactive();
      if (errorCode !== 'stale-token') throw error;
      await this.exchangeToken();
      return sendCall();
    }
  }

  getRecord<Name extends CollectionName>(collection: Name, id: string) {
    return this.send(`getRecord ${collection}`, () => this.backend.getRecord(collection, id));
  }

  queryRecords<Name extends CollectionName>(query: RecordQuery<Name>, page: QueryPage<Name>) {
    return this.send(`queryRecords ${query.collection}`, () =>
      this.backend.queryRecords(query, page),
    );
  }

  async queryAllRecords<Name extends CollectionName>(query: RecordQuery<Name>) {
    const records: RecordOf<Name>[] = [];
    let page: RecordOf<Name>[];
    do {
      page = await this.queryRecords(query, { limit: PAGE_SIZE, after: records.at(-1) });
      records.push(...page);
    } while (page.length === PAGE_SIZE);
    return records;
  }

  setRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>) {
    return this.send(`setRecord ${collection}`, () => this.backend.setRecord(collection, record));
  }

  updateRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
  ) {
    return this.send(`updateRecord ${collection}`, () =>
      this.backend.updateRecord(collection, id, fields),
    );
  }

  deleteRecord(collection: CollectionName, id: string) {
    return this.send(`deleteRecord ${collection}`, () => this.backend.deleteRecord(collection, id));
  }

  readonly watchRecord: Backend['watchRecord'] = (collection, id, onChange, onError) =>
    this.watch(() => this.backend.watchRecord(collection, id, onChange, onError), onError);

  readonly watchQuery: Backend['watchQuery'] = (query, limit, onChange, onError) =>
    this.watch(() => this.backend.watchQuery(query, limit, onChange, onError), onError);

  /** Reads the user's own record, and exchanges the token if its role is stale. */
  async verifyUser(): Promise<User> {
    const user = await this.getRecord('users', this.userId).catch((error: unknown) => {
      if (getErrorCode(error) !== 'permission-denied') throw error;
      // The rules always allow this read, so the whole backend is refusing requests.
      throw new AppError('unavailable', `reading user ${this.userId} was denied`, { cause: error });
    });
    if (!user) throw new AppError('account-deactivated', `user ${this.userId} does not exist`);
    assertUserActive(user);
    if ((await this.getClaims()).role !== user.role) await this.exchangeToken();
    return user;
  }

  private async exchangeToken(): Promise<void> {
    const { customToken, ...profile } = await this.send('exchangeToken', () =>
      this.backend.call('exchangeToken', {}),
    );
    await this.send('signIn', () => this.backend.signIn(customToken));
    this.listener.onTokenExchanged(profile);
  }

  private async getClaims(): Promise<TokenClaims> {
    const claims = await this.runRequest('getClaims', () => this.backend.getClaims());
    // Auth drops its stored user after any error answer at start-up, so this is not a refusal.
    if (!claims) throw new AppError('token-missing', `no token exists for userId ${this.userId}`);
    if (claims.userId !== this.userId) {
      throw new AppError('unauthenticated', `the token is not for userId ${this.userId}`);
    }
    return claims;
  }

  /** The caller unsubscribes when `signal` is aborted, as `keepSubscribed` does. */
  private watch(subscribe: () => () => void, onError: (error: Error) => void): () => void {
    let isActive = true;
    let unsubscribe: (() => void) | undefined;
    this.getClaims()
      .then(() => {
        if (isActive) unsubscribe = subscribe();
      })
      .catch((error: Error) => {
        if (isActive) onError(error);
      });
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }

  private async send<Result>(
    operationName: string,
    request: () => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    await this.getClaims();
    return this.runRequest(operationName, request, timeoutMs);
  }

  private async runRequest<Result>(
    operationName: string,
    request: () => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result> {
    const { signal } = this;
    throwIfCancelled(signal);
    const result = await withTimeout(request(), operationName, { timeoutMs, signal });
    throwIfCancelled(signal);
    return result;
  }
}
