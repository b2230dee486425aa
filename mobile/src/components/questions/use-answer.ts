import { getAnswerKey, type Question } from '@deckroam/domain';
import { useState, useSyncExternalStore } from 'react';

import { useSlideRuntime } from '@/components/slides/slide-runtime';

export interface Answer {
  /** The empty string means unanswered. */
  value: string;
  /** False on a preloaded slide, where `save` does nothing. */
  isActive: boolean;
  /** True after the meeting refused an answer, because it holds `LIMITS.captureCount` already. */
  isRefused: boolean;
  save: (value: string) => void;
}

export function useAnswer(question: Question, isActive: boolean): Answer {
  const { captures } = useSlideRuntime();
  const key = getAnswerKey(question);
  const value = useSyncExternalStore(captures.subscribe, () => captures.getValue(key) ?? '');
  const [isRefused, setIsRefused] = useState(false);

  function saveAnswer(nextValue: string): void {
    if (!isActive || nextValue === (captures.getValue(key) ?? '')) return;
    setIsRefused(!captures.record(key, nextValue));
  }

  return { value, isActive, isRefused, save: saveAnswer };
}

/** Keeps text as it was typed, until something else changes the answer to another value. */
export function useTypedText(answer: Answer, formatValue: (value: string) => string) {
  const [typed, setTyped] = useState<{ text: string; value: string }>();

  function changeText(text: string, value: string): void {
    setTyped({ text, value });
    answer.save(value);
  }

  const text = typed?.value === answer.value ? typed.text : formatValue(answer.value);
  return { text, changeText };
}
