import type { Mailer } from './email/mailer';
import type { MediaStore } from './media/media-store';

/** What an entry point hands to the functions. */
export interface ServerServices {
  mediaStore: MediaStore;
  mailer: Mailer;
  /** The HMAC key for sign-in codes, signed URLs and the ids of records that name an address. */
  signingSecret: string;
  /** The URL of the function `web` as clients reach it, without a trailing slash. */
  publicUrl: string;
}
