import {
  describeNumberAnswer,
  formatNumberAnswer,
  LIMITS,
  MAXIMUM_RATING,
  NUMBER_ERROR_DELAY_MS,
  type NumberQuestion,
  type Question,
  readNumberAnswer,
} from '@deckroam/domain';

import { createElement } from '../dom';
import { createIcon } from './icons';

/** The id of the heading that labels each control. */
export const PROMPT_ID = 'live-prompt';
const MESSAGE_ID = 'live-message';

interface Answer {
  /** The empty string means unanswered. */
  getValue(): string;
  save(value: string): void;
}

/** A native radio button. Pressing it again clears the answer. */
function createOption(answer: Answer, value: string, label: string, content: Node[]): HTMLElement {
  const input = createElement('input', { type: 'radio', name: 'answer', 'aria-label': label });
  input.checked = answer.getValue() === value;
  input.addEventListener('click', () => {
    input.checked = answer.getValue() !== value;
    answer.save(input.checked ? value : '');
  });
  return createElement(
    'label',
    { class: 'live-option' },
    input,
    createElement('span', {}, ...content),
  );
}

function createRadioGroup(className: string, options: HTMLElement[]): HTMLElement {
  const attributes = { class: className, role: 'radiogroup', 'aria-labelledby': PROMPT_ID };
  return createElement('div', attributes, ...options);
}

function createChoiceControl(options: string[], answer: Answer): HTMLElement[] {
  const elements = options.map((option) =>
    createOption(answer, option, option, [
      createIcon('unchecked'),
      createIcon('checked'),
      new Text(option),
    ]),
  );
  return [createRadioGroup('live-choices', elements)];
}

function createRatingControl(answer: Answer): HTMLElement[] {
  const elements = Array.from({ length: MAXIMUM_RATING }, (_, index) => {
    const rating = String(index + 1);
    return createOption(answer, rating, `${rating} out of ${MAXIMUM_RATING}`, [new Text(rating)]);
  });
  const captions = ['Lowest', 'Highest'].map((text) => createElement('span', {}, text));
  return [
    createRadioGroup('live-ratings', elements),
    createElement('p', { class: 'live-caption' }, ...captions),
  ];
}

function createNumberControl(question: NumberQuestion, answer: Answer): HTMLElement[] {
  const separator = (1.5).toLocaleString().includes(',') ? ',' : '.';
  const input = createElement('input', {
    // The decimal keypad of iOS has no minus sign.
    inputmode: (question.minimum ?? -1) < 0 ? 'text' : 'decimal',
    autocomplete: 'off',
    enterkeyhint: 'done',
    'aria-labelledby': PROMPT_ID,
    'aria-describedby': MESSAGE_ID,
  });
  const message = createElement('p', { id: MESSAGE_ID, class: 'live-caption', role: 'status' });
  let errorTimer: number | undefined;
  let valueAtFocus = '';

  function showMessage(error?: string): void {
    input.setAttribute('aria-invalid', String(error !== undefined));
    message.classList.toggle('live-error', error !== undefined);
    message.textContent = error ?? describeNumberAnswer(question, answer.getValue(), separator);
  }

  input.value = formatNumberAnswer(answer.getValue(), separator);
  showMessage(readNumberAnswer(question, input.value, separator).error);
  input.addEventListener('focus', () => (valueAtFocus = answer.getValue()));
  input.addEventListener('input', () => {
    const { value, error } = readNumberAnswer(question, input.value, separator);
    // A typing mistake must not reach the rep as a cleared answer, or as its valid first digits.
    answer.save(error ? valueAtFocus : value);
    showMessage();
    clearTimeout(errorTimer);
    errorTimer = window.setTimeout(() => showMessage(error), NUMBER_ERROR_DELAY_MS);
  });
  const unit = createElement('span', {}, question.unit);
  return [createElement('label', { class: 'live-field' }, input, unit), message];
}

function createTextControl(answer: Answer): HTMLElement[] {
  const input = createElement('textarea', {
    placeholder: 'Type your answer',
    maxlength: String(LIMITS.captureValueLength),
    'aria-labelledby': PROMPT_ID,
  });
  input.value = answer.getValue();
  input.addEventListener('input', () => answer.save(input.value.trim()));
  return [createElement('div', { class: 'live-field' }, input)];
}

export function createAnswerControl(question: Question, answer: Answer): HTMLElement[] {
  switch (question.kind) {
    case 'choice':
      return createChoiceControl(question.options, answer);
    case 'rating':
      return createRatingControl(answer);
    case 'number':
      return createNumberControl(question, answer);
    case 'text':
      return createTextControl(answer);
  }
}
