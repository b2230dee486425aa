import { getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import { getFileErrorCode } from '@/lib/library/picked-file';
import type { PickedFile } from '@/services/device';

export function RefusedFileList({ files }: { files: PickedFile[] }) {
  return files.map((file) => {
    const errorCode = getFileErrorCode(file);
    if (!errorCode) return null;
    const message = `“${file.name}” can’t be uploaded. ${getUserMessage(errorCode)}`;
    return <Notice key={file.uri} tone="danger" message={message} />;
  });
}
