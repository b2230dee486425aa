import { getUserMessage } from '@deckroam/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { AsyncAction } from '@/hooks/use-action';

import { useOfflineReason } from './use-offline-reason';

interface AdminFormSheetProps extends ModalProps {
  title: string;
  save: AsyncAction<[]>;
  saveLabel?: string;
  children: ReactNode;
}

export function AdminFormSheet({
  save,
  saveLabel = 'Save',
  children,
  ...props
}: AdminFormSheetProps) {
  const offlineReason = useOfflineReason();
  return (
    <Sheet
      {...props}
      footer={
        <>
          {save.errorCode && <Notice tone="danger" message={getUserMessage(save.errorCode)} />}
          <Button
            label={saveLabel}
            isLoading={save.isPending}
            disabledReason={offlineReason}
            onPress={() => save.run()}
          />
        </>
      }
      onClosed={() => {
        save.clearError();
        props.onClosed?.();
      }}
    >
      {children}
    </Sheet>
  );
}
