import { getUserMessage } from '@deckroam/domain';

import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useAction } from '@/hooks/use-action';

interface ActionDialogProps extends ModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** Confirms a request, closes when it succeeds, and shows the reason when it fails. */
export function ActionDialog({ onConfirm, message, confirmLabel, ...props }: ActionDialogProps) {
  const action = useAction(async () => {
    await onConfirm();
    props.onClose();
  });
  return (
    <Dialog
      {...props}
      message={action.errorCode ? getUserMessage(action.errorCode) : message}
      confirmLabel={action.errorCode ? 'Retry' : confirmLabel}
      isLoading={action.isPending}
      onConfirm={action.run}
      onClosed={() => {
        action.clearError();
        props.onClosed?.();
      }}
    />
  );
}
