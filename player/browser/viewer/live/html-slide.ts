import {
  EMPTY_WEB_STORAGE,
  findGotoTarget,
  type SharedSlideState,
  type SlideMessage,
  type WebStorage,
} from '@deckroam/domain';

import { createElement, createFailure } from '../dom';
import { reloadViewer } from '../reload';
import { readSlideMessage } from './read-slide-message';
import type { LiveSlideRuntime, MountedSlide } from './runtime';
import { SlideCaptures } from './slide-captures';
import type { HtmlLiveSlide } from '../../../src/live-slides';
import { BASE_SANDBOX } from '../../../src/policy';
import { appendSlideFrame } from '../../slide-frame';

/** On `leave` a page commits its focused field, so the hidden frame outlives `unmount` by this. */
const REMOVAL_DELAY_MS = 500;

/** A frame fires `load` for an error page too, but only a slide's page then sends `ready`. */
const READY_TIMEOUT_MS = 2_000;

const FAILURE_MESSAGE = 'We couldn’t load this slide. Check your connection.';

/** Both last until the viewer's page is closed. */
const storageByPackageUrl = new Map<string, WebStorage>();
const defaultsByItemIndex: Map<string, string>[] = [];

function applyNavigationMessage(message: SlideMessage, runtime: LiveSlideRuntime): void {
  const action = message.type === 'swipe' ? message.direction : message.type;
  if (action === 'next') runtime.showNextSlide();
  if (action === 'previous') runtime.showPreviousSlide();
  if (message.type === 'goto') {
    const slide = findGotoTarget(runtime.slides, message.target);
    if (slide) runtime.showSlide(slide.id);
  }
}

export function mountHtmlSlide(
  container: HTMLElement,
  { itemIndex, packageUrl, pagePath, entryFile, fieldLabels }: HtmlLiveSlide,
  runtime: LiveSlideRuntime,
): MountedSlide {
  const captures = new SlideCaptures(runtime, (defaultsByItemIndex[itemIndex] ??= new Map()));
  const listeners = new AbortController();
  const root = createElement('div', { class: 'live-html', 'aria-busy': 'true' });
  // Reloading the viewer keeps its position, and shows the notice of a link that has ended.
  const failure = createFailure(FAILURE_MESSAGE, reloadViewer);
  container.append(root);

  const getSharedState = (): SharedSlideState => ({
    captures: captures.listCaptures(),
    storage: storageByPackageUrl.get(packageUrl) ?? EMPTY_WEB_STORAGE,
  });

  const sendMessage = appendSlideFrame(root, {
    packageUrl,
    sandbox: BASE_SANDBOX,
    state: {
      ...getSharedState(),
      slideId: runtime.slideId,
      pagePath,
      entryFile,
      // Copied field by field, because the viewer's own slides hold URLs with the share token.
      slides: runtime.slides.map(({ id, key, title }) => ({ id, key, title })),
      personalFields: Object.entries(runtime.personalValues).map(([key, value]) => ({
        key,
        label: fieldLabels[key] ?? key,
        value,
      })),
    },
    onMessage: handleMessage,
    onInput() {
      captures.handleInput();
      runtime.reportInteraction();
    },
    signal: listeners.signal,
  });

  function sendActivation(): void {
    const isOnScreen = !root.hidden && !document.hidden;
    sendMessage(isOnScreen ? { type: 'enter', ...getSharedState() } : { type: 'leave' });
  }

  function handleMessage(data: string): void {
    const message = readSlideMessage(data);
    if (message?.type === 'ready') {
      root.removeAttribute('aria-busy');
      failure.remove();
      captures.handlePageLoad();
      sendActivation();
    } else if (message?.type === 'capture') {
      captures.recordCapture(message.key, message.value);
    } else if (message?.type === 'storage') {
      storageByPackageUrl.set(packageUrl, message.storage);
    } else if (message && !root.hidden) {
      applyNavigationMessage(message, runtime);
    }
  }

  function showFailureUnlessReady(): void {
    if (root.hasAttribute('aria-busy')) root.append(failure);
  }

  const { signal } = listeners;
  root.addEventListener('load', () => setTimeout(showFailureUnlessReady, READY_TIMEOUT_MS), {
    capture: true,
  });
  document.addEventListener('visibilitychange', sendActivation, { signal });

  return {
    unmount() {
      root.hidden = true;
      sendActivation();
      setTimeout(() => {
        listeners.abort();
        root.remove();
      }, REMOVAL_DELAY_MS);
    },
  };
}
