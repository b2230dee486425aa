import type {
  CallableInput,
  CallableName,
  CrmLogRequest,
  EmailSend,
  ErrorCode,
  LibraryDocument,
  Message,
  Personalisation,
  PresentationDraft,
  ReadMarker,
  ScriptError,
  Session,
} from '@deckroam/domain';

type CallOperation = {
  [Name in CallableName]: { type: 'call'; name: Name; input: CallableInput<Name> };
}[CallableName];

type DocumentFields = Partial<Pick<LibraryDocument, 'title' | 'folder' | 'updatedAt'>>;

/** `create` writes a record once, `call` is idempotent, and the others are last-write-wins. */
export type WriteOperation =
  | { type: 'create'; collection: 'sessions'; record: Session }
  | { type: 'create'; collection: 'personalisations'; record: Personalisation }
  | { type: 'create'; collection: 'emailSends'; record: EmailSend }
  | { type: 'create'; collection: 'crmLogRequests'; record: CrmLogRequest }
  | { type: 'set'; collection: 'presentationDrafts'; record: PresentationDraft }
  | { type: 'update'; collection: 'documents'; recordId: string; fields: DocumentFields }
  | { type: 'delete'; collection: 'presentationDrafts'; recordId: string }
  // A diagnostic create: the user never sees it, and it is dropped when the rules deny it.
  | { type: 'report'; collection: 'scriptErrors'; record: ScriptError }
  // A create. `ensureInput` is sent first, for a conversation that may not exist yet.
  | { type: 'message'; record: Message; ensureInput: CallableInput<'ensureConversation'> | null }
  // A set that the user never sees. It never lowers the server's count, and is dropped when denied.
  | { type: 'marker'; record: ReadMarker }
  | CallOperation;

export function isVisibleToUser({ type }: WriteOperation): boolean {
  return type !== 'report' && type !== 'marker';
}

export function isChatOperation(operation: WriteOperation): boolean {
  if (operation.type === 'call') return operation.name === 'ensureConversation';
  return operation.type === 'message' || operation.type === 'marker';
}

export interface QueueEntry {
  /** For a record write, the record's id. An entry replaces the queued item with the same id. */
  id: string;
  /** What the user sees in the list of pending items. */
  title: string;
  operation: WriteOperation;
  /** The id of an earlier item that must reach the server first. */
  dependsOn?: string;
}

export interface QueueItem extends QueueEntry {
  /** Upload order, independent of the clock. */
  sequence: number;
  queuedAt: number;
  /** `failed` items are kept, and wait for the user to retry or discard them. */
  status: 'pending' | 'failed';
  /** Set on an email or a CRM log request before its first attempt, after which the server may hold it. */
  isAttempted?: boolean;
  /** The cause of the last unsuccessful attempt. */
  errorCode: ErrorCode | null;
}
