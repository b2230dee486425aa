import type { Role } from '@deckroam/domain';

export const ROLE_LABELS: Record<Role, string> = {
  rep: 'Sales rep',
  manager: 'Content manager',
  admin: 'Administrator',
};
