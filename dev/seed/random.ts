export type Random = ReturnType<typeof createRandom>;

/** A Park–Miller generator, so that sample data is the same on every run. */
export function createRandom(seed: number) {
  let state = seed;

  /** Returns a number from 0 to 1, excluding 1. */
  function getFraction(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }

  /** Includes both bounds. */
  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  return { getFraction, getInteger, pickItem };
}
