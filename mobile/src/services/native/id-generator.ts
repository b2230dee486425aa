import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '../device';

export const nativeIdGenerator: IdGenerator = { createId: () => randomUUID() };
