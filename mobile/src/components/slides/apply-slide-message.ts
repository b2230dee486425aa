import { findGotoTarget, type SlideMessage } from '@deckroam/domain';

import type { PlayableSlide } from './playable-slide';
import type { SlideRuntime } from './slide-runtime';

interface MessageSender {
  runtime: SlideRuntime;
  slide: PlayableSlide;
  index: number;
  packageId: string;
  isActive: boolean;
  /** The slide has been on screen since it loaded. */
  hasEntered: boolean;
}

/**
 * A preloaded slide can only report an error. A slide that has left can no longer navigate, but
 * the answers that it sent as it left still count.
 */
export function applySlideMessage(
  message: Exclude<SlideMessage, { type: 'ready' }>,
  sender: MessageSender,
): void {
  const { runtime, index, packageId, isActive, hasEntered } = sender;
  if (message.type === 'error') return logScriptError(message.message, sender);
  const isWrite = message.type === 'capture' || message.type === 'storage';
  if (!isActive && !(isWrite && hasEntered)) return;

  switch (message.type) {
    case 'capture':
      runtime.captures.record(message.key, message.value);
      return;
    case 'storage':
      runtime.webStorages.set(packageId, message.storage);
      return;
    case 'next':
      return runtime.showSlide(index + 1);
    case 'previous':
      return runtime.showSlide(index - 1);
    case 'swipe':
      return runtime.showSlide(message.direction === 'next' ? index + 1 : index - 1);
    case 'goto':
      return showTarget(message.target, sender);
  }
}

function showTarget(target: string, sender: MessageSender): void {
  const { slides, showSlide } = sender.runtime;
  const slide = findGotoTarget(slides, target);
  if (slide) showSlide(slides.indexOf(slide));
  else logScriptError(`goto: no slide in this meeting has the id or key "${target}"`, sender);
}

function logScriptError(message: string, { runtime, slide }: MessageSender): void {
  console.warn(`Script error in slide ${slide.id}: ${message}`);
  const answers = runtime.captures.listCaptures().map(({ value }) => value);
  const privateValues = [...Object.values(runtime.personalValues), ...answers];
  void runtime.errorReporter?.report({ slide, message, privateValues });
}
