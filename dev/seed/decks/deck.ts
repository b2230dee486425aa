import type { PersonalField, Question, TextBox } from '@deckroam/domain';

import type { Slide } from '../slides/canvas';

export interface Deck {
  title: string;
  folder: string;
  tags: string[];
  slides: Slide[];
  /** Added to the presentation after the pages. */
  questions?: Question[];
  personalFields?: PersonalField[];
  /** Placed on the first slide. */
  coverTextBoxes?: TextBox[];
}

export function formatThousands(value: number): string {
  return `£${value}k`;
}

export function formatPercentage(value: number): string {
  return `${value}%`;
}

export function formatPence(value: number): string {
  return `${value}p`;
}
