import type { CallableOutput, ParsedInput, User } from '@deckroam/domain';
import pLimit from 'p-limit';

import { ADDRESS_SOURCES, queryByAddress } from './erasure-records';
import { countRecords, isRedacted, readLinkedRecords } from './linked-records';
import { assertAdministrator } from '../auth/authorisation';
import type { ServerContext } from '../server-context';

/** The number of matches in each collection whose links are followed. */
const SAMPLE_SIZE = 50;
const READ_CONCURRENCY = 10;

export async function previewErasure(
  { firestore }: ServerContext,
  caller: User,
  { address }: ParsedInput<'previewErasure'>,
): Promise<CallableOutput<'previewErasure'>> {
  assertAdministrator(caller);
  const matches = await Promise.all(
    ADDRESS_SOURCES.map(async (source) => {
      const query = queryByAddress(firestore, source, caller.orgId, address);
      const [total, sample] = await Promise.all([
        query.count().get(),
        query.select().limit(SAMPLE_SIZE).get(),
      ]);
      return { collection: source.collection, count: total.data().count, sample: sample.docs };
    }),
  );
  const sampledRecords = matches.flatMap(({ sample }) => sample);
  const linkedRecords = await firestore.runTransaction(
    (transaction) =>
      pLimit(READ_CONCURRENCY).map(sampledRecords, ({ ref }) =>
        readLinkedRecords(transaction, ref),
      ),
    { readOnly: true },
  );

  const counts = countRecords(linkedRecords.flat().filter((record) => !isRedacted(record)));
  for (const { collection, count } of matches) {
    counts[collection] = Math.max(counts[collection], count);
  }
  return { counts, isLowerBound: matches.some(({ count }) => count > SAMPLE_SIZE) };
}
