import {
  foldText,
  FONT_SIZE_RANGE,
  MINIMUM_BOX_SIZE,
  type PageDraftSlide,
  type PersonalField,
  replacePlaceholders,
  type TextBox,
} from '@deckroam/domain';

import { textBoxColors } from '@/constants/theme';

const FONT_SIZE_FACTOR = 1.15;

/** A placeholder's name cannot hold braces. */
function getFieldName({ label, key }: PersonalField): string {
  return label.replace(/[{}]/g, '').trim() || key;
}

export function getFieldToken(field: PersonalField): string {
  return `{${getFieldName(field)}}`;
}

/** Writes each field of `template` by its label, as the manager edits it. */
export function formatTemplate(template: string, fields: PersonalField[]): string {
  return replacePlaceholders(template, (name) => {
    const field = fields.find(({ key }) => key === name);
    return field ? getFieldToken(field) : `{${name}}`;
  });
}

/** Reverses `formatTemplate`. Keys survive a change of label. An unknown name stays as typed. */
export function parseTemplate(text: string, fields: PersonalField[]): string {
  return replacePlaceholders(text, (name) => {
    const field = fields.find((other) => foldText(getFieldName(other)) === foldText(name.trim()));
    return `{${field?.key ?? name}}`;
  });
}

/** A slide's first box names a field, if there is any. Later ones keep the last one's colour. */
export function createTextBox(boxes: TextBox[], fields: PersonalField[]): TextBox {
  const [field] = fields;
  return {
    template: field && boxes.length === 0 ? `Prepared for {${field.key}}` : '',
    x: 0.06,
    y: 0.06 + boxes.length * 0.15,
    width: 0.56,
    height: 0.14,
    fontSize: 0.04,
    color: boxes.at(-1)?.color ?? textBoxColors.Black,
    alignment: 'left',
    isBold: true,
  };
}

/** Rounds to four decimals, which keeps the draft small. */
function clampFraction(value: number, minimum: number, maximum: number): number {
  return Math.round(Math.max(Math.min(value, maximum), minimum) * 10_000) / 10_000;
}

/** The changes are fractions of the page. The box stays on the page. */
export function moveTextBox(box: TextBox, changeX: number, changeY: number): TextBox {
  return {
    ...box,
    x: clampFraction(box.x + changeX, 0, 1 - box.width),
    y: clampFraction(box.y + changeY, 0, 1 - box.height),
  };
}

/** Moves the bottom right corner, by fractions of the page. The box stays on the page. */
export function resizeTextBox(box: TextBox, changeX: number, changeY: number): TextBox {
  return {
    ...box,
    width: clampFraction(box.width + changeX, MINIMUM_BOX_SIZE, 1 - box.x),
    height: clampFraction(box.height + changeY, MINIMUM_BOX_SIZE, 1 - box.y),
  };
}

/** The height changes in proportion, or larger text would only be shrunk to fit again. */
export function stepFontSize(box: TextBox, direction: 1 | -1): TextBox {
  const { minimum, maximum } = FONT_SIZE_RANGE;
  const fontSize = clampFraction(box.fontSize * FONT_SIZE_FACTOR ** direction, minimum, maximum);
  const height = clampFraction((box.height * fontSize) / box.fontSize, MINIMUM_BOX_SIZE, 1);
  return moveTextBox({ ...box, fontSize, height }, 0, 0);
}

export function setTextBoxes(slide: PageDraftSlide, boxes: TextBox[]): PageDraftSlide {
  const { textBoxes, ...otherFields } = slide;
  return boxes.length > 0 ? { ...otherFields, textBoxes: boxes } : otherFields;
}
