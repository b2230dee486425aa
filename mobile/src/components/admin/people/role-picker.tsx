import { type Role, ROLE_NAMES, roleSchema } from '@deckroam/domain';

import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  rep: 'Presents and emails what is assigned to them, and sees their own reports.',
  manager: 'Also uploads, publishes and assigns content, and sees everyone’s reports.',
  admin: 'Also manages people, teams, Salesforce and the organisation.',
};

export function RolePicker({ value, onChange }: { value: Role; onChange: (role: Role) => void }) {
  return (
    <RowGroup>
      {roleSchema.options.map((role) => (
        <RadioRow
          key={role}
          title={ROLE_NAMES[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
          isChecked={role === value}
          onChange={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
