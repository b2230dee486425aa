import { type AppMessage, isPagePath } from '@deckroam/domain';

import { renderScript, renderSecurityTags, serialiseValue } from './markup';
import type { SandboxPolicy } from './policy';
import { type HostOptions, SEND_FUNCTION_NAME, type SlideState } from './protocol';
import { HOST_SCRIPT } from '../dist/browser-scripts';

const VIEWPORT = 'width=device-width, initial-scale=1, maximum-scale=1';

const STYLE =
  'html,body,iframe{display:block;width:100%;height:100%;margin:0;border:0;overflow:hidden}' +
  'html{background:black}body{position:relative}iframe{background:white}';

interface HostPageOptions {
  /** Every path in the package. */
  filePaths: string[];
  state: SlideState;
  policy: SandboxPolicy;
}

/** Returns the trusted page that shows one slide in a sandboxed frame and relays its messages. */
export function renderHostPage({ filePaths, state, policy }: HostPageOptions): string {
  const inlineSources = "script-src 'unsafe-inline'; style-src 'unsafe-inline'";
  const options: HostOptions = {
    pagePaths: filePaths.filter(isPagePath),
    sandbox: policy.sandbox,
    state,
  };
  return (
    '<!doctype html>' +
    renderSecurityTags(`default-src 'none'; ${inlineSources}; frame-src ${policy.source}`) +
    `<meta name="viewport" content="${VIEWPORT}"><style>${STYLE}</style>` +
    `<body>${renderScript(HOST_SCRIPT, options)}</body>`
  );
}

/** Returns the JavaScript that delivers `message` when it runs in a host page. */
export function renderMessageScript(message: AppMessage): string {
  return `window.${SEND_FUNCTION_NAME}?.(${serialiseValue(message)});true;`;
}
