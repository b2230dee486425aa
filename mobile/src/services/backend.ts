import type {
  CallableInput,
  CallableName,
  CallableOutput,
  CollectionName,
  QueryPage,
  RecordOf,
  RecordQuery,
  Role,
} from '@deckroam/domain';

export interface TokenClaims {
  userId: string;
  orgId: string;
  role: Role;
}

/**
 * Firebase Auth, Firestore and the callable functions. Reads come from the server, never from a
 * cache. Every rejection is an `AppError`; its code is `unavailable` when no valid answer came.
 * A request can stay pending indefinitely, so callers apply a timeout.
 */
export interface Backend {
  signIn(customToken: string): Promise<void>;
  /** Works offline. */
  signOut(): Promise<void>;
  /** Resolves to null when no user is signed in. May wait for the network. */
  getClaims(): Promise<TokenClaims | null>;

  call<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>>;

  getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordOf<Name> | null>;
  queryRecords<Name extends CollectionName>(
    query: RecordQuery<Name>,
    page: QueryPage<Name>,
  ): Promise<RecordOf<Name>[]>;
  setRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): Promise<void>;
  /** Changes only `fields`, of a record that exists. */
  updateRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<RecordOf<Name>>,
  ): Promise<void>;
  deleteRecord(collection: CollectionName, id: string): Promise<void>;

  /**
   * Reports the record's server state now and after each change, until the returned function is
   * called. Survives loss of connection. A refusal ends the subscription and calls `onError`.
   */
  watchRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
    onChange: (record: RecordOf<Name> | null) => void,
    onError: (error: Error) => void,
  ): () => void;
  /** Like `watchRecord`, for the first `limit` records of `query`. */
  watchQuery<Name extends CollectionName>(
    query: RecordQuery<Name>,
    limit: number,
    onChange: (records: RecordOf<Name>[]) => void,
    onError: (error: Error) => void,
  ): () => void;
}
