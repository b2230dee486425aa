import { isWebStorageWithinLimits, type SlideMessage, type WebStorage } from '@deckroam/domain';

function isEntryList(value: unknown): value is [string, string][] {
  const isEntry = (entry: unknown) =>
    Array.isArray(entry) && entry.length === 2 && entry.every((part) => typeof part === 'string');
  return Array.isArray(value) && value.every(isEntry);
}

function readStorage(value: unknown): WebStorage | null {
  const { local, session, cookies }: Record<string, unknown> = Object(value);
  if (!isEntryList(local) || !isEntryList(session) || !isEntryList(cookies)) return null;
  const storage = { local, session, cookies };
  return isWebStorageWithinLimits(storage) ? storage : null;
}

function readFields(data: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(data));
  } catch {
    return {};
  }
}

/**
 * Returns null unless `data` is the JSON of a `SlideMessage` that the viewer acts on. It stands for
 * `parseSlideMessage`, whose schema library would exceed the page's size budget.
 */
export function readSlideMessage(data: string): SlideMessage | null {
  const { type, key, value, target, direction, storage } = readFields(data);
  switch (type) {
    case 'ready':
    case 'next':
    case 'previous':
      return { type };
    case 'capture':
      return typeof key === 'string' && typeof value === 'string' ? { type, key, value } : null;
    case 'goto':
      return typeof target === 'string' ? { type, target } : null;
    case 'swipe':
      return direction === 'next' || direction === 'previous' ? { type, direction } : null;
    case 'storage': {
      const validStorage = readStorage(storage);
      return validStorage && { type, storage: validStorage };
    }
    default:
      return null;
  }
}
