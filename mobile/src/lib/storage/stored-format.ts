import { AppError } from '@deckroam/domain';

/** Increment it, and migrate in `deserialiseStoredValue`, when a stored value changes shape. */
export const SCHEMA_VERSION = 1;

export function serialiseStoredValue(value: unknown): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, value });
}

export function deserialiseStoredValue<Value>(text: string): Value {
  const { schemaVersion, value } = JSON.parse(text) as { schemaVersion: number; value: Value };
  if (schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'stored-data-newer',
      `schemaVersion ${schemaVersion} is newer than ${SCHEMA_VERSION}`,
    );
  }
  return value;
}
