import { getUserMessage } from '@deckroam/domain';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { PendingState } from '@/lib/library/library-item';

export interface UploadDescription {
  heading: string;
  detail: string;
  /** Replaces `detail` where there is no heading. */
  summary?: string;
  tone: Tone;
  icon: IconName;
  /** From 0 to 1, while a step is running. */
  progress?: number;
}

export function describeUpload(state: PendingState, sentFraction: number): UploadDescription {
  switch (state.status) {
    case 'uploading':
      return {
        heading: 'Uploading',
        detail: `${Math.floor(sentFraction * 100)}% sent`,
        summary: `Uploading, ${Math.floor(sentFraction * 100)}% sent`,
        tone: 'accent',
        icon: 'upload',
        progress: sentFraction,
      };
    case 'paused':
      return {
        heading: 'You’re offline',
        detail: 'Uploads when you reconnect',
        tone: 'warning',
        icon: 'wifi-off',
      };
    case 'uploading-elsewhere':
      return {
        heading: 'Waiting for the file',
        detail: 'Uploading from another phone',
        tone: 'neutral',
        icon: 'clock',
      };
    case 'converting': {
      const { convertedPageCount, pageCount } = state;
      const pageNumber = Math.min(convertedPageCount + 1, pageCount);
      return {
        heading: 'Converting',
        detail: pageCount ? `Page ${pageNumber} of ${pageCount}` : 'Opening the file',
        summary: pageCount ? `Converting page ${pageNumber} of ${pageCount}` : 'Converting',
        tone: 'accent',
        icon: 'layers',
        progress: pageCount ? convertedPageCount / pageCount : 0,
      };
    }
    case 'failed':
      return {
        heading: state.step === 'upload' ? 'Upload failed' : 'Conversion failed',
        detail: getUserMessage(state.errorCode),
        tone: 'danger',
        icon: 'alert-triangle',
      };
  }
}
