import type { AppMessage } from '@deckroam/domain';

import { appendCsp, encodePath, listExactSources } from './exact-sources';
import { fitReportedViewport } from './viewport';
import { PACKAGE_DIRECTORY } from '../src/layout';
import { type HostOptions, SEND_FUNCTION_NAME } from '../src/protocol';

declare const ReactNativeWebView: { postMessage(data: string): void };

export function start({ pagePaths, sandbox, state }: HostOptions): void {
  const packageUrl = new URL(`${PACKAGE_DIRECTORY}/`, location.href);
  appendCsp(`frame-src ${listExactSources(packageUrl, pagePaths)}`);

  const frame = document.createElement('iframe');
  frame.title = 'Slide';
  frame.setAttribute('sandbox', sandbox);
  frame.allow = 'autoplay *';
  // A page reads `window.name` synchronously, and it outlasts a link to another page.
  frame.name = JSON.stringify(state);
  frame.src = packageUrl.href + encodePath(state.pagePath);

  window.addEventListener('message', ({ source, data }: MessageEvent<unknown>) => {
    if (source === frame.contentWindow && typeof data === 'string') {
      ReactNativeWebView.postMessage(data);
    }
  });
  fitReportedViewport(frame);
  Object.assign(window, {
    [SEND_FUNCTION_NAME]: (message: AppMessage) => frame.contentWindow?.postMessage(message, '*'),
  });
  document.body.append(frame);
}
