import { appendCsp, listExactSources } from './exact-sources';
import { appendSlideFrame } from './slide-frame';
import { PACKAGE_DIRECTORY } from '../src/layout';
import { type HostOptions, SEND_FUNCTION_NAME } from '../src/protocol';

declare const ReactNativeWebView: { postMessage(data: string): void };

export function start({ pagePaths, sandbox, state }: HostOptions): void {
  const packageUrl = new URL(`${PACKAGE_DIRECTORY}/`, location.href);
  appendCsp(`frame-src ${listExactSources(packageUrl, pagePaths)}`);

  const sendMessage = appendSlideFrame(document.body, {
    packageUrl: packageUrl.href,
    sandbox,
    state,
    onMessage: (data) => ReactNativeWebView.postMessage(data),
  });
  Object.assign(window, { [SEND_FUNCTION_NAME]: sendMessage });
}
