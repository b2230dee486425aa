import type { BounceMailbox } from './email/bounces/bounce-mailbox';
import type { Mailer } from './email/mailer';
import type { MediaStore } from './media/media-store';

/** What an entry point hands to the functions. */
export interface ServerServices {
  mediaStore: MediaStore;
  mailer: Mailer;
  /** Without it, only SMTP replies report bounces, and no email becomes `delivered`. */
  bounceMailbox?: BounceMailbox;
  /** The HMAC key for sign-in codes, signed URLs and the ids of records that name an address. */
  signingSecret: string;
  /** The URL of the function `web` as clients reach it, without a trailing slash. */
  publicUrl: string;
  /** The source of the key that encrypts Salesforce secrets and tokens. */
  crmEncryptionSecret: string;
  /** Maps a Salesforce URL that has passed the host allowlist to the URL to request. */
  resolveSalesforceUrl(url: string): string;
}
