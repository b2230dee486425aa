import { HOST } from '../ports';

export const BOUNCE_ACCOUNT = {
  address: 'bounces@example.com',
  user: 'bounces',
  password: 'development-password',
};

export function getBounceMailboxUrl(port: number): string {
  return `imap://${BOUNCE_ACCOUNT.user}:${BOUNCE_ACCOUNT.password}@${HOST}:${port}`;
}
