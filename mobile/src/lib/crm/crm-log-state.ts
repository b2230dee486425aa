import type { CrmLogRequest, ErrorCode, Session } from '@deckroam/domain';

import type { QueueItem } from '@/lib/sync/queue-item';

/** `queued` is in the write queue. `logging` and `waiting`, for another attempt, are on the server. */
export type CrmLogStatus = 'not-logged' | 'queued' | 'logging' | 'waiting' | 'logged' | 'failed';

export interface CrmLogState {
  status: CrmLogStatus;
  errorCode: ErrorCode | null;
  errorDetail: string | null;
  /** The contact that the server's result concerns, if this phone knows of one. */
  contactName: string | null;
  /** False while the server may be logging to the current contact, and once it has. */
  canChangeContact: boolean;
}

/** The Session's own id is taken by the Session's queue item. */
export function getLogItemId(sessionId: string): string {
  return `crm-log-${sessionId}`;
}

export function getCrmLogState(
  session: Pick<Session, 'crmLogged'>,
  request: CrmLogRequest | undefined,
  item: QueueItem | undefined,
): CrmLogState {
  const state = {
    errorCode: null,
    errorDetail: null,
    contactName: request?.contactName ?? null,
    canChangeContact: false,
  };
  if (session.crmLogged || request?.status === 'logged') return { ...state, status: 'logged' };
  if (item?.status === 'failed') {
    const { errorCode } = item;
    return { ...state, status: 'failed', errorCode, contactName: null, canChangeContact: true };
  }
  if (item) {
    const canChangeContact = item.operation.type === 'create' && !item.isAttempted;
    return { ...state, status: 'queued', canChangeContact };
  }
  if (!request) return { ...state, status: 'not-logged', canChangeContact: true };

  const { errorCode, errorDetail } = request;
  if (request.status === 'queued' && errorCode === null) return { ...state, status: 'logging' };
  const status = request.status === 'failed' ? 'failed' : 'waiting';
  return { ...state, status, errorCode, errorDetail, canChangeContact: true };
}
