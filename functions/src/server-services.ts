import type { Mailer } from './email/mailer';
import type { MediaStore } from './media/media-store';

/** What an entry point hands to the functions. */
export interface ServerServices {
  mediaStore: MediaStore;
  mailer: Mailer;
  /** The HMAC key for sign-in codes and for the ids of rate-limit records. */
  signInCodeSecret: string;
}
