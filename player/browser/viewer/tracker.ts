import type { ViewerEvent } from '@deckroam/domain';

import { getElement } from './dom';
import { createEventQueue, type DeliveryResult } from './event-queue';
import { fetchFromShare } from './item-source';
import { createReadingTimer } from './reading-timer';
import type { ViewerData } from '../../src/viewer/protocol';

const REPORT_INTERVAL_MS = 10_000;
const ANSWER_DEBOUNCE_MS = 1_000;
const STATUS_DURATION_MS = 4_000;
const INTERACTION_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel', 'click'];

type AnswerEvent = Extract<ViewerEvent, { type: 'answer' }>;
type AnswerStatus = DeliveryResult | 'sending' | 'preview';

function isUserInteraction(event: Event): boolean {
  // A browser also raises a trusted `pointermove` when the layout changes under a still pointer.
  const hasZeroMovement =
    event instanceof PointerEvent &&
    event.type === 'pointermove' &&
    !event.movementX &&
    !event.movementY;
  return event.isTrusted && !hasZeroMovement;
}

function createStatusDisplay(senderName: string): (status: AnswerStatus) => void {
  const element = getElement('answer-status');
  const messages: Record<AnswerStatus, string> = {
    sending: 'Sharing your answer…',
    delivered: `Answer shared with ${senderName}`,
    retrying: 'Answer not sent yet. Keep this page open.',
    rejected: `We couldn’t share that answer. Reply to ${senderName} instead.`,
    preview: 'Answers aren’t saved in a preview',
  };
  let hideTimer: ReturnType<typeof setTimeout> | undefined;
  return (status) => {
    clearTimeout(hideTimer);
    if (element.textContent !== messages[status]) element.textContent = messages[status];
    element.dataset.status = status;
    if (status === 'sending' || status === 'retrying') return;
    hideTimer = setTimeout(() => element.replaceChildren(), STATUS_DURATION_MS);
  };
}

/** Reports reading time and changed answers. Nothing counts before a real interaction. */
export function startTracker({ viewerUrl, isPreview, senderName }: ViewerData) {
  const showStatus = createStatusDisplay(senderName);
  const timer = createReadingTimer(() => performance.now());
  const debouncedAnswers = new Map<string, AnswerEvent>();
  const queuedAnswers = new Set<ViewerEvent>();
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let hasInteracted = false;

  const queue = createEventQueue({
    async postBatches(batches) {
      const response = await fetchFromShare(`${viewerUrl}/events`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(batches),
        keepalive: true,
      });
      return response.status;
    },
    onResult(events, result) {
      if (!events.some((event) => queuedAnswers.has(event))) return;
      if (result !== 'retrying') for (const event of events) queuedAnswers.delete(event);
      const hasUnsentAnswers = queuedAnswers.size + debouncedAnswers.size > 0;
      showStatus(result === 'delivered' && hasUnsentAnswers ? 'sending' : result);
    },
  });

  function flushEvents(): void {
    const answers = [...debouncedAnswers.values()];
    debouncedAnswers.clear();
    for (const answer of answers) queuedAnswers.add(answer);
    const events = [...answers, ...timer.takeEvents()];
    if (!isPreview && events.length > 0) queue.add(events);
  }

  function flushBeforeClosing(): void {
    flushEvents();
    queue.sendAllNow();
  }

  function recordInteraction(): void {
    hasInteracted = true;
    timer.recordInteraction();
  }

  for (const type of INTERACTION_EVENTS) {
    const handleInteraction = (event: Event) => isUserInteraction(event) && recordInteraction();
    addEventListener(type, handleInteraction, { capture: true, passive: true });
  }
  timer.setVisible(!document.hidden);
  document.addEventListener('visibilitychange', () => {
    timer.setVisible(!document.hidden);
    if (document.hidden) flushBeforeClosing();
  });
  addEventListener('pagehide', flushBeforeClosing);
  addEventListener('online', queue.sendPending);
  setInterval(flushEvents, REPORT_INTERVAL_MS);

  return {
    recordInteraction,
    setSlide: timer.setSlide,

    recordAnswer(itemIndex: number, key: string, value: string): void {
      if (!hasInteracted) return;
      if (isPreview) return showStatus('preview');
      debouncedAnswers.set(`${itemIndex} ${key}`, { type: 'answer', itemIndex, key, value });
      showStatus('sending');
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flushEvents, ANSWER_DEBOUNCE_MS);
    },
  };
}
