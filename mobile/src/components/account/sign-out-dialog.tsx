import { ActionDialog } from '@/components/admin/action-dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useAccountManager } from '@/hooks/use-access';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { formatCount } from '@/lib/format';

export function SignOutDialog(modalProps: ModalProps) {
  const accountManager = useAccountManager();
  const unsentCount = useUnsentCount();
  const warning = `You have ${formatCount(unsentCount, 'item')} waiting to sync. Nothing is sent until you sign in on this phone again. `;

  return (
    <ActionDialog
      title="Sign out?"
      message={`${unsentCount > 0 ? warning : ''}You’ll need a connection to sign back in.`}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => accountManager.signOut()}
      {...modalProps}
    />
  );
}
