import { navigateBack } from '@/components/navigation/navigate-back';
import { Dialog } from '@/components/ui/dialog';
import type { ModalProps } from '@/components/ui/modal-frame';
import { useDocumentUsages } from '@/hooks/use-library';
import { useWorkspace } from '@/hooks/use-workspace';
import type { DocumentSummary } from '@/lib/content/catalogue-records';
import { formatCount } from '@/lib/format';
import type { DocumentUsage } from '@/lib/library/document-usages';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

const LISTED_USAGE_COUNT = 5;

function describeUsages(usages: DocumentUsage[]): string {
  if (usages.length === 0) return 'No current presentation uses it.';
  const lines = usages.slice(0, LISTED_USAGE_COUNT).map(({ title }) => `•  ${title}`);
  if (usages.length > lines.length) lines.push(`•  and ${usages.length - lines.length} more`);
  return [
    [`It’s used in ${formatCount(usages.length, 'presentation')}:`, ...lines].join('\n'),
    'Published versions keep working. To publish a new one, remove this document’s slides first.',
  ].join('\n\n');
}

export function DeleteDocumentDialog({
  document: { id, title },
  ...modalProps
}: ModalProps & { document: DocumentSummary }) {
  const { documents } = useWorkspace();
  const usages = useDocumentUsages(id);

  function deleteDocument() {
    modalProps.onClose();
    navigateBack();
    documents.delete(id).then(() => showToast({ message: `Deleted “${title}”` }), showErrorToast);
  }

  return (
    <Dialog
      title={`Delete “${title}”?`}
      message={`It leaves everyone’s library, and this can’t be undone.\n\n${describeUsages(usages)}`}
      confirmLabel="Delete document"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={deleteDocument}
      {...modalProps}
    />
  );
}
