import { type ErrorCode, getUserMessage } from '@deckroam/domain';

import { Notice } from '@/components/ui/notice';
import type { PickedFile } from '@/services/device';

export interface RefusedFile extends PickedFile {
  errorCode: ErrorCode;
}

export function RefusedFileList({ files }: { files: RefusedFile[] }) {
  return files.map(({ uri, name, errorCode }) => (
    <Notice
      key={uri}
      tone="danger"
      message={`“${name}” can’t be uploaded. ${getUserMessage(errorCode)}`}
    />
  ));
}
