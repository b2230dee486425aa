import { getAnswerKey, type Question, QUESTION_INSTRUCTIONS } from '@deckroam/domain';

import { createAnswerControl, PROMPT_ID } from './answer-controls';
import { createElement } from '../dom';
import { createIcon } from './icons';
import type { LiveSlideRuntime, MountedSlide } from './runtime';

function createNextButton(runtime: LiveSlideRuntime): HTMLElement {
  const attributes = { type: 'button', class: 'live-next' };
  const button = createElement('button', attributes, createIcon('next'), 'Next');
  button.addEventListener('click', () => runtime.showNextSlide());
  return button;
}

export function mountQuestionSlide(
  container: HTMLElement,
  question: Question,
  runtime: LiveSlideRuntime,
): MountedSlide {
  const answerKey = getAnswerKey(question);
  const getValue = () => runtime.getAnswers().find(({ key }) => key === answerKey)?.value ?? '';

  function saveAnswer(value: string): void {
    if (value !== getValue()) runtime.capture(answerKey, value);
  }

  const instruction = [createIcon(question.kind), QUESTION_INSTRUCTIONS[question.kind]];
  const prompt = createElement(
    'div',
    { class: 'live-column' },
    createElement('p', { class: 'live-instruction' }, ...instruction),
    createElement('h2', { id: PROMPT_ID, dir: 'auto' }, question.prompt),
  );
  const controls = createElement(
    'div',
    { class: 'live-column' },
    ...createAnswerControl(question, { getValue, save: saveAnswer }),
  );
  const isLastSlide = runtime.slides.at(-1)?.id === runtime.slideId;
  if (!isLastSlide) controls.append(createNextButton(runtime));

  const layout = createElement('div', { class: 'live-layout' }, prompt, controls);
  const root = createElement('div', { class: 'live-question' }, layout);
  // Dictation and autofill raise no key or pointer event.
  root.addEventListener('input', ({ isTrusted }) => isTrusted && runtime.reportInteraction(), {
    capture: true,
  });
  container.append(root);
  return { unmount: () => root.remove() };
}
