import type { AppMessage } from '@deckroam/domain';

import { encodePath } from './exact-sources';
import { fitReportedViewport } from './viewport';
import type { SlideState } from '../src/protocol';

interface SlideFrameOptions {
  /** Ends with a slash. */
  packageUrl: string;
  sandbox: string;
  state: SlideState;
  /** Receives the unvalidated JSON of each `SlideMessage`. */
  onMessage(data: string): void;
  /** Called for real input in the slide, before any message that the input causes. */
  onInput?(): void;
  /** Removes the listeners. */
  signal?: AbortSignal;
}

/** Appends a slide's sandboxed frame to `container`, and returns its sender of messages. */
export function appendSlideFrame(
  container: HTMLElement,
  { packageUrl, sandbox, state, onMessage, onInput, signal }: SlideFrameOptions,
): (message: AppMessage) => void {
  const frame = document.createElement('iframe');
  frame.title = 'Slide';
  frame.setAttribute('sandbox', sandbox);
  frame.allow = 'autoplay *';
  frame.referrerPolicy = 'no-referrer';
  // A page reads `window.name` synchronously, and it outlasts a link to another page.
  frame.name = JSON.stringify(state);
  frame.src = packageUrl + encodePath(state.pagePath);

  function handleMessage({ source, data }: MessageEvent<string | { isInput?: boolean }>): void {
    if (source !== frame.contentWindow) return;
    if (typeof data === 'string') onMessage(data);
    else if (data?.isInput) onInput?.();
  }

  window.addEventListener('message', handleMessage, { signal });
  fitReportedViewport(frame, container, signal);
  container.append(frame);
  return (message) => frame.contentWindow?.postMessage(message, '*');
}
