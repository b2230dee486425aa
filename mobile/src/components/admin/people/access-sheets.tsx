import type { Role } from '@deckroam/domain';
import { useState } from 'react';

import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { useAction } from '@/hooks/use-action';
import { useAdministration } from '@/hooks/use-administration';
import { useUser } from '@/hooks/use-workspace';
import type { Person } from '@/lib/admin/people';

import { AdminFormSheet } from '../admin-form-sheet';
import { RolePicker } from './role-picker';
import { TeamPicker } from './team-picker';

interface AccessSheetProps extends ModalProps {
  person: Person;
}

export function RoleSheet({ person, ...modalProps }: AccessSheetProps) {
  const administration = useAdministration();
  const isSelf = useUser().id === person.id;
  const [editedRole, setEditedRole] = useState<Role | null>(null);
  const role = editedRole ?? person.role;
  const save = useAction(async () => {
    if (role !== person.role) await administration.updateUser({ userId: person.id, role });
    modalProps.onClose();
  });

  return (
    <AdminFormSheet title="Role" save={save} {...modalProps} onClosed={() => setEditedRole(null)}>
      <RolePicker value={role} onChange={setEditedRole} />
      {isSelf && role !== 'admin' && (
        <Notice tone="warning" message="You’ll lose these screens, and can’t undo this yourself." />
      )}
    </AdminFormSheet>
  );
}

export function TeamsSheet({ person, ...modalProps }: AccessSheetProps) {
  const administration = useAdministration();
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const save = useAction(async () => {
    if (editedIds) await administration.updateUser({ userId: person.id, teamIds: editedIds });
    modalProps.onClose();
  });

  return (
    <AdminFormSheet title="Teams" save={save} {...modalProps} onClosed={() => setEditedIds(null)}>
      <TeamPicker value={editedIds ?? person.teamIds} onChange={setEditedIds} />
    </AdminFormSheet>
  );
}
