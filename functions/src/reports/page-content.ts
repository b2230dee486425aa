import { type DocumentData, type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { type Block, decodeBlock, encodeBlock, listRows } from './column-block';
import {
  type Fact,
  type FactByCollection,
  SOURCE_COLLECTIONS,
  type SourceCollection,
} from './facts';

/** A page's field for one source collection. The two blocks have their rows in the same order. */
interface StoredFacts {
  summary?: Buffer;
  details?: Buffer;
  /** JSON facts by record id, which override the blocks until compaction. Null is a deletion. */
  pending?: Record<string, string | null>;
}

export type PageContent = Partial<Record<SourceCollection, StoredFacts>>;

export function hasPendingFacts(content: PageContent): boolean {
  return SOURCE_COLLECTIONS.some((collection) => content[collection]?.pending);
}

const EMPTY_BLOCK = encodeBlock([]);

/** Ignores pending facts. A block that the query did not select has no rows. */
export function readBlock<Collection extends SourceCollection, Name extends keyof Fact>(
  content: PageContent,
  collection: Collection,
  blockName: Name,
): Block<FactByCollection[Collection][Name]> {
  return decodeBlock(content[collection]?.[blockName] ?? EMPTY_BLOCK);
}

/** Returns the facts of the blocks with the pending changes applied. */
export function listFacts(content: PageContent, collection: SourceCollection): Fact[] {
  const summaries = listRows<Fact['summary']>(readBlock(content, collection, 'summary'));
  const facts = new Map(
    listRows<Fact['details']>(readBlock(content, collection, 'details')).map((details, index) => [
      details.id,
      { summary: summaries[index], details } as Fact,
    ]),
  );
  for (const [recordId, json] of Object.entries(content[collection]?.pending ?? {})) {
    if (json === null) facts.delete(recordId);
    else facts.set(recordId, JSON.parse(json));
  }
  return [...facts.values()];
}

export function encodeFacts(facts: Fact[]): StoredFacts {
  return {
    summary: encodeBlock(facts.map(({ summary }) => summary)),
    details: encodeBlock(facts.map(({ details }) => details)),
  };
}

/** Returns equivalent content that has no pending facts. */
export function compactContent(content: PageContent): PageContent {
  return Object.fromEntries(
    SOURCE_COLLECTIONS.map((name) => [name, encodeFacts(listFacts(content, name))]),
  );
}

/** Takes no lock. If the page changes after the read, its later writer compacts it. */
export async function compactPage(reference: DocumentReference): Promise<void> {
  const page = await reference.get();
  const content: DocumentData = page.data() ?? {};
  if (!hasPendingFacts(content)) return;
  try {
    await reference.update(compactContent(content), { lastUpdateTime: page.updateTime });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
  }
}
