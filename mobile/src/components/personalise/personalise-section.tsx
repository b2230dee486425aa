import type { PersonalField, Personalisation } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SendPresentationButton } from '@/components/send-email/send-presentation-button';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/constants/theme';
import { usePreparedPersonalisations } from '@/hooks/use-personalisations';
import { useWorkspace } from '@/hooks/use-workspace';
import { showErrorToast } from '@/store/show-error-toast';

import { openPersonalise } from './personalise-route';
import { getPreparedTitle, PreparedRow } from './prepared-row';

interface PersonaliseSectionProps {
  presentationId: string;
  fields: PersonalField[];
}

/** The Personalise and Send by email buttons of the detail screen, and the meetings that are prepared. */
export function PersonaliseSection({ presentationId: id, fields }: PersonaliseSectionProps) {
  const { personalisations } = useWorkspace();
  const prepared = usePreparedPersonalisations().filter((item) => item.presentationId === id);
  // Kept while the dialog closes, so that its text does not change.
  const [deletionTarget, setDeletionTarget] = useState<Personalisation | null>(null);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function confirmDeletion(personalisation: Personalisation): void {
    setDeletionTarget(personalisation);
    setIsDialogVisible(true);
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label="Personalise"
          icon="user"
          style={styles.button}
          onPress={() => openPersonalise({ id })}
        />
        <SendPresentationButton
          presentationId={id}
          prepared={prepared}
          fields={fields}
          style={styles.button}
        />
      </View>
      {prepared.length > 0 && (
        <>
          <SectionHeader title="Prepared meetings" />
          <RowGroup>
            {prepared.map((personalisation) => (
              <PreparedRow
                key={personalisation.id}
                personalisation={personalisation}
                fields={fields}
                trailing={
                  <IconButton
                    icon="trash-2"
                    label={`Delete ${getPreparedTitle(personalisation)}`}
                    onPress={() => confirmDeletion(personalisation)}
                  />
                }
                onPress={() => openPersonalise({ id, personalisationId: personalisation.id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {deletionTarget && (
        <Dialog
          isVisible={isDialogVisible}
          title="Delete this prepared meeting?"
          message={`What you entered for ${getPreparedTitle(deletionTarget)} will be deleted.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            setIsDialogVisible(false);
            personalisations.prepared.delete(deletionTarget.id).catch(showErrorToast);
          }}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
