import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import {
  FULL_PAGE_BYTES,
  getGroupId,
  getPageId,
  getPages,
  type PageGroup,
  type PageKey,
} from './fact-pages';
import type { Fact, SourceCollection } from './facts';
import { compactPage } from './page-content';

interface PageChange {
  page: PageKey;
  pending: Record<string, string | null>;
  addedBytes: number;
}

/** Collects one transaction's changes to pages, and writes each page once. */
export class PageChanges {
  private readonly changes = new Map<string, PageChange>();
  /** The stored size of each page by `index`, for each group id. */
  private readonly storedSizes = new Map<string, Map<number, number>>();

  constructor(
    private readonly firestore: Firestore,
    private readonly collection: SourceCollection,
  ) {}

  /** Returns the first page of `group` that is not full. */
  async findOpenPage(group: PageGroup): Promise<PageKey> {
    const sizes = await this.getStoredSizes(group);
    for (let index = 0; ; index++) {
      const page = { ...group, index };
      const addedBytes = this.changes.get(getPageId(page))?.addedBytes ?? 0;
      if ((sizes.get(index) ?? 0) + addedBytes < FULL_PAGE_BYTES) return page;
    }
  }

  /** The last call for a page and `recordId` decides the stored value. Null deletes the fact. */
  setFact(page: PageKey, recordId: string, fact: Fact | null, addedBytes: number): void {
    const change = this.changes.get(getPageId(page)) ?? { page, pending: {}, addedBytes: 0 };
    change.pending[recordId] = fact && JSON.stringify(fact);
    change.addedBytes += addedBytes;
    this.changes.set(getPageId(page), change);
  }

  write(transaction: Transaction): void {
    for (const [pageId, { page, pending, addedBytes }] of this.changes) {
      transaction.set(
        getPages(this.firestore).doc(pageId),
        { ...page, [this.collection]: { pending }, sizeBytes: FieldValue.increment(addedBytes) },
        { merge: true },
      );
    }
  }

  /** Call it after the transaction has committed. */
  async compactPages(): Promise<void> {
    const pages = getPages(this.firestore);
    await Promise.all([...this.changes.keys()].map((pageId) => compactPage(pages.doc(pageId))));
  }

  /** Reads outside the transaction: a lock on a page would make all of its writers contend. */
  private async getStoredSizes(group: PageGroup): Promise<Map<number, number>> {
    const cachedSizes = this.storedSizes.get(getGroupId(group));
    if (cachedSizes) return cachedSizes;
    const { docs } = await getPages(this.firestore)
      .where('orgId', '==', group.orgId)
      .where('shard', '==', group.shard)
      .where('utcDay', '==', group.utcDay)
      .select('index', 'sizeBytes')
      .get();
    const sizes = new Map(docs.map((page) => [page.get('index'), page.get('sizeBytes')]));
    this.storedSizes.set(getGroupId(group), sizes);
    return sizes;
  }
}
