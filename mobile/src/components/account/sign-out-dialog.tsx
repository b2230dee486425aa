import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useAccountManager } from '@/hooks/use-access';
import { useUnsentCount } from '@/hooks/use-unsent-count';
import { formatCount } from '@/lib/format';
import { showErrorToast } from '@/store/show-error-toast';

export function SignOutDialog(modalProps: ModalProps) {
  const accountManager = useAccountManager();
  const unsentCount = useUnsentCount();
  const warning = `You have ${formatCount(unsentCount, 'item')} waiting to sync. Nothing is sent until you sign in on this phone again. `;

  return (
    <Dialog
      title="Sign out?"
      message={`${unsentCount > 0 ? warning : ''}You’ll need a connection to sign back in.`}
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => void accountManager.signOut().catch(showErrorToast)}
      {...modalProps}
    />
  );
}
