import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeBlock, encodeBlock } from '../column-block';

test('decodes the rows that were encoded', () => {
  const text = fc.string({ unit: 'binary' });
  const row = fc.record({
    text,
    number: fc.maxSafeNat(),
    numbers: fc.array(fc.maxSafeNat()),
    optionalTexts: fc.array(fc.option(text)),
  });

  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(decodeBlock(encodeBlock(rows))).toEqual(rows);
    }),
    { seed: 1 },
  );
});
