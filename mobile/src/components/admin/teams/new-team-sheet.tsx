import { router } from 'expo-router';
import { useState } from 'react';

import type { ModalProps } from '@/components/ui/modal-frame';
import { useAdministration } from '@/hooks/use-administration';
import { useWorkspace } from '@/hooks/use-workspace';

import { NameSheet } from '../name-sheet';

/** Opens the team once it is created. */
export function NewTeamSheet(modalProps: ModalProps) {
  const { context } = useWorkspace();
  const administration = useAdministration();
  // A retry after a lost reply sends the same id, so it creates no second team.
  const [teamId, setTeamId] = useState(context.createRecordId);
  const [isCreated, setIsCreated] = useState(false);

  return (
    <NameSheet
      title="New team"
      label="Team name"
      saveLabel="Create team"
      name=""
      onSave={async (name) => {
        await administration.saveTeam(teamId, name);
        setIsCreated(true);
      }}
      {...modalProps}
      onClosed={() => {
        if (isCreated) router.push(`/teams/${teamId}`);
        setIsCreated(false);
        setTeamId(context.createRecordId());
      }}
    />
  );
}
