import { resolve } from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY } from './paths';
import { CommandError } from './process/command';

const basePortSchema = z.coerce.number().int().min(1024).max(65_515);

/** Returns null when `DECKROAM_BASE_PORT` is not set. */
export function readBasePort(): number | null {
  const value = process.env.DECKROAM_BASE_PORT;
  if (!value) return null;
  const result = basePortSchema.safeParse(value);
  if (!result.success) {
    throw new CommandError(`DECKROAM_BASE_PORT is "${value}": expected 1024 to 65515.`);
  }
  return result.data;
}

export function readDataDirectory(): string {
  return resolve(ROOT_DIRECTORY, process.env.DECKROAM_DATA_DIRECTORY || '.data');
}
