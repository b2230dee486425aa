import type { Ref } from 'react';

export interface WebViewHandle {
  /** Runs `script` in the top page. */
  runScript(script: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** The `FileStore` path of the page. The view navigates only to pages under its directory. */
  path: string;
  /** Any frame can post a message, so `data` is untrusted. */
  onMessage: (data: string) => void;
  /** The page failed to load, or the system ended its process. The view must be remounted. */
  onTerminate: () => void;
}
