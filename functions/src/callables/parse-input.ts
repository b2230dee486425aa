import { AppError, truncateText } from '@deckroam/domain';
import { z } from 'zod';

function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? truncateText(value, value.length) : value;
}

/** Validates JSON input, and makes each of its strings storable in Firestore. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(JSON.parse(JSON.stringify(input ?? null, replaceLoneSurrogates)));
  if (!result.success) throw new AppError('invalid-input', z.prettifyError(result.error));
  return result.data;
}
