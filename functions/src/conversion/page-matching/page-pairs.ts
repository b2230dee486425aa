export type Side = 'previous' | 'next';

/** Page indexes of both files, each list in order. */
export type PageGroup = Record<Side, number[]>;

/** A one-to-one pairing of the page indexes of a previous and a next file. */
export class PagePairs {
  private readonly partners = {
    previous: new Map<number, number>(),
    next: new Map<number, number>(),
  };

  constructor(private readonly pageCounts: Record<Side, number>) {}

  /** Has no effect when either page is already paired. */
  add(previousIndex: number, nextIndex: number): void {
    if (this.partners.previous.has(previousIndex) || this.partners.next.has(nextIndex)) return;
    this.partners.previous.set(previousIndex, nextIndex);
    this.partners.next.set(nextIndex, previousIndex);
  }

  getPreviousIndex(nextIndex: number): number | undefined {
    return this.partners.next.get(nextIndex);
  }

  listUnpairedIndexes(side: Side): number[] {
    const indexes = Array.from({ length: this.pageCounts[side] }, (_, index) => index);
    return indexes.filter((index) => !this.partners[side].has(index));
  }

  /** Identifies the nearest paired page in `direction` by its previous index; -1 is the end. */
  findAnchor(side: Side, index: number, direction: -1 | 1): number {
    for (let other = index; other >= 0 && other < this.pageCounts[side]; other += direction) {
      const partner = this.partners[side].get(other);
      if (partner !== undefined) return side === 'previous' ? other : partner;
    }
    return -1;
  }

  /** Groups the unpaired pages by key, in order. A null key excludes its page. */
  groupUnpaired(getKey: (side: Side, index: number) => string | null): PageGroup[] {
    const groups = new Map<string, PageGroup>();
    for (const side of ['previous', 'next'] as const) {
      for (const index of this.listUnpairedIndexes(side)) {
        const key = getKey(side, index);
        if (key === null) continue;
        const group = groups.get(key) ?? { previous: [], next: [] };
        group[side].push(index);
        groups.set(key, group);
      }
    }
    return [...groups.values()];
  }

  /** Groups the unpaired pages that lie between the same paired pages, or one and an end. */
  listGaps(): PageGroup[] {
    if (this.partners.next.size === 0) return [];
    return this.groupUnpaired(
      (side, index) => `${this.findAnchor(side, index, -1)}/${this.findAnchor(side, index, 1)}`,
    );
  }
}
