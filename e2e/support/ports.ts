import { DEFAULT_BASE_PORT, getPorts } from '@deckroam/dev/ports';
import { readBasePort } from '@deckroam/dev/settings';

/** The ports of the instance under test. */
export const ports = getPorts(readBasePort() ?? DEFAULT_BASE_PORT);
