export interface InlineImage {
  /** The HTML refers to the image as `cid:<cid>`. */
  cid: string;
  filename: string;
  content: Buffer;
}

export interface Email {
  to: string;
  toName?: string;
  /** Replaces the display name of the configured sender. */
  senderName?: string;
  replyTo?: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  inlineImages?: InlineImage[];
  /** Fixes the Message-ID, and identifies the email in bounces and delivery notices. */
  deliveryId?: string;
  /** Must unsubscribe on a POST, and not on a GET. */
  unsubscribeUrl?: string;
}

/**
 * - `temporary`: not accepted, and another attempt can succeed.
 * - `bounced`: the recipient was refused permanently.
 * - `refused`: the sender or the message was refused permanently.
 * - `unknown`: the whole message was transmitted, and no reply arrived.
 */
export type MailFailure = 'temporary' | 'bounced' | 'refused' | 'unknown';

export class MailError extends Error {
  constructor(
    readonly failure: MailFailure,
    /** The mail server's reply. Null when it sent none. */
    readonly response: string | null,
    cause: Error,
  ) {
    super(cause.message, { cause });
    this.name = 'MailError';
  }
}

export interface Mailer {
  /** Resolves when the mail server has accepted `email`. Otherwise rejects with a `MailError`. */
  send(email: Email): Promise<void>;
}
