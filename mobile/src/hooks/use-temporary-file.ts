import { type ErrorCode, getErrorCode } from '@deckroam/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { logFailure } from '@/lib/async/log-failure';
import type { SourcedFile } from '@/lib/downloads/media-fetcher';

import { useWorkspace } from './use-workspace';

type TemporaryFileState =
  | { status: 'loading'; progress: number }
  | { status: 'loaded'; uri: string }
  | { status: 'failed'; errorCode: ErrorCode };

/** Fetches the file on mount and deletes it on unmount. Remount to retry or to change the file. */
export function useTemporaryFile(sourcedFile: SourcedFile): TemporaryFileState {
  const { fetcher, context } = useWorkspace();
  const { files } = context.services;
  const [state, setState] = useState<TemporaryFileState>({ status: 'loading', progress: 0 });
  const fetchFile = useEffectEvent((signal: AbortSignal) =>
    fetcher.fetchTemporaryFile(sourcedFile, {
      signal,
      onProgress: (byteCount) =>
        setState({ status: 'loading', progress: byteCount / sourcedFile.file.sizeBytes }),
    }),
  );

  useEffect(() => {
    const controller = new AbortController();
    const request = fetchFile(controller.signal).then(
      (path) => {
        setState({ status: 'loaded', uri: files.getUri(path) });
        return path;
      },
      (error: unknown) => {
        if (controller.signal.aborted) return null;
        setState({ status: 'failed', errorCode: getErrorCode(error) });
        return null;
      },
    );
    return () => {
      controller.abort();
      request.then((path) => (path === null ? undefined : files.delete(path))).catch(logFailure);
    };
  }, [files]);

  return state;
}
