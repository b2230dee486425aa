declare module 'hoodiecrow-imap' {
  import type { Server } from 'node:net';

  interface Options {
    users: Record<string, { password: string }>;
    storage: Record<string, { uidvalidity?: number }>;
  }

  export default function createServer(options: Options): {
    server: Server;
    /** `source` has one character for each byte. */
    appendMessage(mailbox: string, flags: string[], receivedAt: Date, source: string): void;
  };
}
