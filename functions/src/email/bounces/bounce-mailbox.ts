/** Identifies a message. A `uid` has meaning only with its mailbox's `uidValidity`. */
export interface MailboxCursor {
  uidValidity: string;
  uid: number;
}

export interface MailboxMessage {
  cursor: MailboxCursor;
  /** The MIME source, which can be truncated. */
  source: Buffer;
}

/** The mailbox that receives bounces and delivery notices. */
export interface BounceMailbox {
  /** Lists up to `limit` messages after `cursor`, oldest first. A stale cursor is ignored. */
  listMessages(cursor: MailboxCursor | undefined, limit: number): Promise<MailboxMessage[]>;
}
