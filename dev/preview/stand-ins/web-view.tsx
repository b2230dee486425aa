import { FILE_POLICY, type SandboxPolicy } from '@deckroam/player';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import type { WebViewProps } from '@/services/web-view';

const FILES_SCOPE = '/stored-files/';

/**
 * A service worker serves only frames of its own origin, so a slide shares the preview's origin.
 * Its CSP applies, but it is not isolated from the app as it is on a phone.
 */
export const PREVIEW_POLICY: SandboxPolicy = { ...FILE_POLICY, source: location.origin };

async function activateWorker(): Promise<void> {
  const { active, installing, waiting } = await navigator.serviceWorker.register(
    '/stored-files-worker.js',
    { scope: FILES_SCOPE },
  );
  const worker = active ?? waiting ?? installing;
  while (worker && worker.state !== 'activated') {
    await new Promise((resolve) => worker.addEventListener('statechange', resolve, { once: true }));
  }
}

export function PreviewWebView({ ref, path, onMessage }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isWorkerActive, setIsWorkerActive] = useState(false);
  useEffect(() => void activateWorker().then(() => setIsWorkerActive(true)), []);

  useEffect(() => {
    function relayMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', relayMessage);
    return () => window.removeEventListener('message', relayMessage);
  }, [onMessage]);

  useImperativeHandle(ref, () => ({
    runScript(script) {
      const page = frameRef.current?.contentDocument;
      page?.head.append(Object.assign(page.createElement('script'), { text: script }));
    },
  }));

  if (!isWorkerActive) return null;
  return (
    <iframe
      ref={frameRef}
      title="Web view"
      src={`${FILES_SCOPE}${path}?top-page`}
      allow="autoplay"
      style={{ flex: 1, border: 0 }}
    />
  );
}
