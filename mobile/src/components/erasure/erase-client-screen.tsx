import { router } from 'expo-router';
import { useState } from 'react';

import { ActionDialog } from '@/components/admin/action-dialog';
import { useOfflineReason } from '@/components/admin/use-offline-reason';
import { navigateBack } from '@/components/navigation/navigate-back';
import { KEYBOARD_PROPS } from '@/components/personalise/keyboard-props';
import type { ButtonProps } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackScreen } from '@/components/ui/stack-screen';

import { ErasureHistory, ErasureNotice } from './erasure-history';
import { ErasureMatches } from './erasure-matches';
import { ErasureScope } from './erasure-scope';
import { useErasureForm } from './use-erasure-form';
import { useErasures } from './use-erasures';

export function EraseClientScreen() {
  const { control, search, lastPreview, isPreviewCurrent, isBlank, startErasure } =
    useErasureForm();
  const erasures = useErasures();
  const disabledReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const startedErasure = erasures.data?.find(
    ({ requestId }) => requestId === lastPreview?.requestId,
  );
  const preview = isPreviewCurrent && !startedErasure ? lastPreview : null;
  const action: ButtonProps = preview
    ? { label: 'Erase…', icon: 'trash-2', variant: 'danger', onPress: () => setIsConfirming(true) }
    : { label: 'Find records', icon: 'search', isLoading: search.isPending, onPress: search.run };

  return (
    <>
      <StackScreen
        title="Erase client data"
        subtitle="For a client who asks to be forgotten"
        onBack={navigateBack}
        primaryAction={{ ...action, disabledReason }}
      >
        <ScreenScrollView>
          {isBlank && startedErasure && <ErasureNotice erasure={startedErasure} />}
          <FormTextField
            control={control}
            name="address"
            label="Client’s email address"
            placeholder="name@example.com"
            autoComplete="off"
            {...KEYBOARD_PROPS.clientEmail}
            enterKeyHint="search"
            onSubmitEditing={() => search.run()}
          />
          <ErrorNotice errorCode={search.errorCode} />
          {preview ? (
            <ErasureMatches counts={preview.counts} isLowerBound={preview.isLowerBound} />
          ) : (
            <RowGroup>
              <Row
                leading={<IconTile icon="calendar" />}
                title="No address?"
                subtitle="Find and erase one meeting"
                hasChevron
                onPress={() => router.push('/erasure/meetings')}
              />
            </RowGroup>
          )}
          <ErasureScope />
          <ErasureHistory query={erasures} />
        </ScreenScrollView>
      </StackScreen>
      {lastPreview && (
        <ActionDialog
          title="Erase this client’s data?"
          message={`What Deckroam holds about ${lastPreview.address} will be erased for your whole organisation. This can’t be undone.`}
          confirmLabel="Erase for good"
          isDestructive
          isVisible={isConfirming}
          onConfirm={() => startErasure(lastPreview)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
