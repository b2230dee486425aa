import type { AppMessage, SharedSlideState, SlideMessage } from '@deckroam/domain';

import { overrideProperty } from './overrides';
import type { SlideState } from '../../src/protocol';

interface FrameState extends SlideState {
  /** Captures made before the first `enter`. */
  pendingCaptures?: SlideState['captures'];
}

/** A text field fires `change` only when it loses focus. */
function commitFocusedField(): void {
  if (document.activeElement instanceof HTMLElement) document.activeElement.blur();
}

/** A page's connection to the app. It is active from `enter` until `leave`. */
export class AppChannel {
  readonly state = JSON.parse(window.name) as FrameState;
  isActive = false;

  // A page's `var parent` or `var name` would otherwise overwrite these.
  private readonly host = window.parent;
  private readonly setFrameName = Object.getOwnPropertyDescriptor(window, 'name')?.set;

  private readonly enterListeners: ((shared: SharedSlideState) => void)[] = [];
  private readonly leaveListeners: (() => void)[] = [];

  constructor() {
    overrideProperty(window, 'name', '');
    window.addEventListener('message', (event: MessageEvent<AppMessage>) => {
      if (event.source !== this.host || !['enter', 'leave'].includes(event.data.type)) return;
      event.stopImmediatePropagation();
      this.handleMessage(event.data);
    });
    window.addEventListener('load', () => this.send({ type: 'ready' }));
  }

  /** `listener` runs before the page's own `deckroam:enter` listeners. */
  onEnter(listener: (shared: SharedSlideState) => void): void {
    this.enterListeners.push(listener);
  }

  onLeave(listener: () => void): void {
    this.leaveListeners.push(listener);
  }

  send(message: SlideMessage): void {
    this.host.postMessage(JSON.stringify(message), '*');
  }

  /** Sends `message` after the answers and storage writes that the page has already made. */
  requestNavigation(message: SlideMessage): void {
    if (!this.isActive) return;
    commitFocusedField();
    queueMicrotask(() => this.send(message));
  }

  /** Keeps `state` for the next page that opens in this frame. */
  saveState(): void {
    this.setFrameName?.call(window, JSON.stringify(this.state));
  }

  private handleMessage(message: AppMessage): void {
    // The app repeats an early `enter` when it receives `ready`.
    if (document.readyState !== 'complete') return;
    if (this.isActive === (message.type === 'enter')) return;

    if (message.type === 'leave') commitFocusedField();
    this.isActive = message.type === 'enter';
    if (message.type === 'enter') {
      for (const listener of this.enterListeners) listener(message);
      this.saveState();
    } else {
      for (const listener of this.leaveListeners) listener();
    }
    window.dispatchEvent(new Event(`deckroam:${message.type}`));
  }
}
