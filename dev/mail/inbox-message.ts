export interface InboxMessage {
  id: string;
  /** The envelope's recipients, in lower case. */
  recipients: string[];
  from: string;
  subject: string;
  text: string;
  html: string | null;
  receivedAt: number;
}
