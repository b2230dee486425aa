import { getUserMessage } from '@deckroam/domain';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useAccess } from '@/hooks/use-access';
import type { SignOutReason } from '@/lib/account/account';
import type { LateUpload } from '@/lib/account/late-upload';
import { formatCount } from '@/lib/format';

const SIGN_OUT_MESSAGES: Record<SignOutReason, string> = {
  'offline-too-long':
    'You’ve been offline for 30 days, so you need to sign in again. Your meetings are safe.',
  'token-invalid': 'You need to sign in again. Your meetings are safe.',
  deactivated: getUserMessage('account-deactivated'),
  deleted: 'Your account has been deleted, and your data has been removed from this phone.',
};

/** Says why the user was signed out, unless they chose to be. */
export function SignOutNotice() {
  const access = useAccess();
  if (access.status !== 'signed-out' || !access.reason) return null;

  const tone = access.reason === 'deleted' ? 'success' : 'warning';
  return (
    <>
      <Notice tone={tone} message={SIGN_OUT_MESSAGES[access.reason]} />
      {access.lateUpload && <LateUploadNotices lateUpload={access.lateUpload} />}
    </>
  );
}

function LateUploadNotices({ lateUpload }: { lateUpload: LateUpload }) {
  const { pendingCount, uploadedCount, refusedCount, withheldCount } = useStore(
    lateUpload.progress,
  );
  return (
    <>
      {pendingCount > 0 && (
        <Notice
          tone="accent"
          icon="upload-cloud"
          message={`Sending ${formatCount(pendingCount, 'meeting')} to your organisation. Stay connected, and let this finish before anyone else signs in.`}
        />
      )}
      {uploadedCount > 0 && (
        <Notice
          tone="success"
          message={`${formatCount(uploadedCount, 'meeting')} from this phone reached your organisation.`}
        />
      )}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(refusedCount, 'meeting')} couldn’t be accepted, and will sync from this phone only if your account is reactivated.`}
        />
      )}
      {withheldCount > 0 && (
        <Notice message="Emails and messages that were waiting weren’t sent." />
      )}
    </>
  );
}
