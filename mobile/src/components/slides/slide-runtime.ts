import type { WebStorage } from '@deckroam/domain';
import { createContext, use } from 'react';

import type { ScriptErrorReporter } from '@/lib/script-errors/script-error-reporter';
import type { CaptureLog } from '@/lib/sessions/capture-log';

import type { PlayableSlide } from './playable-slide';

/** What a meeting, or a viewer that records nothing, gives its slides. */
export interface SlideData {
  /** By personal field key. */
  personalValues: Record<string, string>;
  captures: CaptureLog;
  /** Only a meeting has one. */
  errorReporter?: ScriptErrorReporter;
  /** Another screen covers the slides, so none of them is active. */
  isCovered?: boolean;
}

/** What a slide can read and do. Only the active slide may change anything. */
export interface SlideRuntime extends SlideData {
  slides: PlayableSlide[];
  /** By package id. It is never saved, so it ends with the slide show. */
  webStorages: Map<string, WebStorage>;
  /** An index past either end brings up the tools instead. */
  showSlide(index: number): void;
}

export const SlideRuntimeContext = createContext<SlideRuntime | null>(null);

export function useSlideRuntime(): SlideRuntime {
  const runtime = use(SlideRuntimeContext);
  if (!runtime) throw new Error('useSlideRuntime requires a SlideRuntimeContext provider');
  return runtime;
}
