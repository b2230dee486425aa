import type { Assignment } from '@deckroam/domain';

import { Avatar } from '@/components/ui/avatar';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { IconTile } from '@/components/ui/icon-tile';
import { type Assignee, isSelected } from '@/lib/assignment/assignees';
import { formatPeopleCount } from '@/lib/format';

interface AssigneeRowProps {
  assignee: Assignee;
  assignment: Assignment;
  onToggle: () => void;
}

export function AssigneeRow({ assignee, assignment, onToggle }: AssigneeRowProps) {
  const isAssignedDirectly = isSelected(assignment, assignee);
  if (assignee.kind === 'team') {
    return (
      <CheckboxRow
        leading={<IconTile icon="users" />}
        title={assignee.name}
        subtitle={formatPeopleCount(assignee.memberCount)}
        isChecked={isAssignedDirectly}
        onChange={onToggle}
      />
    );
  }

  const team = assignee.teams.find(({ id }) => assignment.assignedTeamIds.includes(id));
  const coverage = team && `${isAssignedDirectly ? 'Also included' : 'Included'} in ${team.name}`;
  return (
    <CheckboxRow
      leading={<Avatar name={assignee.name} />}
      title={assignee.name}
      subtitle={coverage ?? assignee.email}
      isChecked={isAssignedDirectly || team !== undefined}
      isDisabled={!isAssignedDirectly && team !== undefined}
      onChange={onToggle}
    />
  );
}
