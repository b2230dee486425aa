import { z } from 'zod';

import { LIMITS } from './limits';

const PLACEHOLDER = /\{([^{}]+)\}/g;

export const FONT_SIZE_RANGE = { minimum: 0.01, maximum: 0.12 } as const;
export const MINIMUM_BOX_SIZE = 0.04;

const fractionSchema = z.number().min(0).max(1);

/** Text over a page. `x`, `y`, `width` and `height` are fractions of the page, from its top left. */
export const textBoxSchema = z.object({
  /** Text in which `{key}` stands for the value of the personal field with that key. */
  template: z
    .string()
    .max(LIMITS.textBoxLength, 'This text is too long. Shorten it, or add another text box.'),
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema.min(MINIMUM_BOX_SIZE),
  height: fractionSchema.min(MINIMUM_BOX_SIZE),
  /** A fraction of the page's width. Text that does not fit is drawn smaller. */
  fontSize: z.number().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum),
  color: z.string().regex(/^#[0-9A-F]{6}$/),
  alignment: z.enum(['left', 'center', 'right']),
  isBold: z.boolean(),
});
export type TextBox = z.infer<typeof textBoxSchema>;

export function listPlaceholders(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER), ([, name = '']) => name);
}

/** Replaces each `{name}` in one pass, so braces in a replacement stay text. */
export function replacePlaceholders(template: string, replace: (name: string) => string): string {
  return template.replace(PLACEHOLDER, (_, name: string) => replace(name));
}

/** Returns the empty string when `template` has placeholders and all their values are blank. */
export function fillTemplate(template: string, personalValues: Record<string, string>): string {
  const values = new Map(Object.entries(personalValues));
  const getValue = (key: string) => values.get(key)?.trim().replace(/\s+/g, ' ') ?? '';
  const keys = listPlaceholders(template);
  if (keys.length > 0 && keys.every((key) => getValue(key) === '')) return '';
  return replacePlaceholders(template, getValue).trim();
}
