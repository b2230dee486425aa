import { LIMITS } from '@deckroam/domain';

import { CheckboxRow } from '@/components/ui/checkbox-row';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { useTeams } from '@/hooks/use-directory';
import { sortTeams } from '@/lib/admin/people';

import { QueryPlaceholder } from '../query-placeholder';

interface TeamPickerProps {
  value: string[];
  onChange: (teamIds: string[]) => void;
}

export function TeamPicker({ value, onChange }: TeamPickerProps) {
  const teams = useTeams();
  if (!teams.data) return <QueryPlaceholder query={teams} subject="teams" />;
  if (teams.data.length === 0) {
    return <Notice message="There are no teams yet. Create one under Teams." />;
  }

  const isFull = value.length >= LIMITS.teamsPerUser;
  return (
    <>
      {isFull && <Notice message={`A person can be in up to ${LIMITS.teamsPerUser} teams.`} />}
      <RowGroup>
        {sortTeams(teams.data).map(({ id, name }) => (
          <CheckboxRow
            key={id}
            leading={<IconTile icon="users" />}
            title={name}
            isChecked={value.includes(id)}
            isDisabled={isFull && !value.includes(id)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...value, id] : value.filter((teamId) => teamId !== id))
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
