import { ROLE_NAMES, type UserStatus } from '@deckroam/domain';
import { router } from 'expo-router';

import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/row';
import type { StatusLabelProps } from '@/components/ui/status-label';
import type { Person } from '@/lib/admin/people';

export const STATUS_BADGES: Record<UserStatus, StatusLabelProps> = {
  active: { label: 'Active', tone: 'success', icon: 'check' },
  invited: { label: 'Invited', tone: 'warning', icon: 'mail' },
  deactivated: { label: 'Deactivated', icon: 'slash' },
  deleted: { label: 'Deleted', icon: 'user-x' },
};

export function PersonRow({ person }: { person: Person }) {
  const isActive = person.status === 'active';
  const role = [ROLE_NAMES[person.role], person.teamNames.join(', ')].filter(Boolean).join(' · ');
  return (
    <Row
      leading={<Avatar name={person.displayName} />}
      title={person.displayName}
      titleColor={person.active ? 'text' : 'textMuted'}
      subtitle={isActive ? role : person.email}
      hasChevron={isActive}
      trailing={!isActive && <Badge {...STATUS_BADGES[person.status]} />}
      onPress={() => router.push(`/people/${person.id}`)}
    />
  );
}
