import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import type { ModalProps } from '@/components/ui/modal-frame';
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
          <ErrorNotice errorCode={save.errorCode} />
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
