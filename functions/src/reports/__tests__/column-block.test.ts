import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decodeBlock, encodeBlock, listRows } from '../column-block';

test('decodes the rows that were encoded', () => {
  const text = fc.string({ unit: 'binary' });
  const row = fc.record({
    text,
    number: fc.maxSafeNat(),
    numbers: fc.array(fc.oneof(fc.nat(70_000), fc.nat(), fc.constant(0.5))),
    optionalTexts: fc.array(fc.option(text)),
  });

  fc.assert(
    fc.property(fc.array(row), (rows) => {
      expect(listRows(decodeBlock(encodeBlock(rows)))).toEqual(rows);
    }),
    { seed: 1 },
  );
});
