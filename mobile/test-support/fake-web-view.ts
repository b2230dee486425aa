import { useImperativeHandle } from 'react';

import type { WebViewProps } from '@/services/web-view';

/** The scripts that the app ran in each page, by the page's path. */
export const scriptsByPath = new Map<string, string[]>();

/** Runs no page. A test finds it by type, and calls `onMessage` or `onTerminate`. */
export function FakeWebView({ ref, path }: WebViewProps): null {
  useImperativeHandle(ref, () => ({
    runScript: (script) => scriptsByPath.set(path, [...(scriptsByPath.get(path) ?? []), script]),
  }));
  return null;
}
