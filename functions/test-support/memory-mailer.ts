import type { Email, Mailer } from '../src/email/mailer';

export function createMemoryMailer(): Mailer & { sentEmails: Email[] } {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    async send(email) {
      sentEmails.push(email);
    },
  };
}
