import type { Organisation, User } from '@deckroam/domain';
import { renderNoticePage } from '@deckroam/player/viewer';
import type { Response } from 'express';

const STATUSES = {
  unknown: 404,
  expired: 410,
  revoked: 410,
  withdrawn: 410,
  unsubscribe: 200,
  unsubscribed: 200,
  error: 500,
};

interface Notice {
  kind: keyof typeof STATUSES;
  sender?: User;
  organisation?: Organisation;
  formAction?: string;
}

export function sendNotice(
  response: Response,
  { kind, sender, organisation, formAction }: Notice,
): void {
  // A deactivated sender's address is not offered as a contact.
  const contact = sender?.active ? sender : undefined;
  const page = renderNoticePage({
    kind,
    senderName: contact?.displayName,
    senderEmail: contact?.email,
    organisationName: organisation?.name,
    formAction,
  });
  response.status(STATUSES[kind]).set('Cache-Control', 'no-store').type('html').send(page);
}
