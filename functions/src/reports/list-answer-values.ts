import {
  type CallableOutput,
  isDayInRange,
  type ParsedInput,
  REPORT_LIMITS,
  type User,
} from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { hashText } from './facts';
import { readBlock } from './page-content';
import { parseAnswers } from './record-content';
import { getTimeBounds, matchesRecord, type ReportScope, resolveScope } from './report-scope';
import {
  compareSamples,
  readSampleField,
  type Sample,
  selectLatestSample,
} from './sample-sessions';
import { assertScanWithinLimit, scanPages } from './scan-pages';
import type { ServerContext } from '../server-context';

interface ValueTally {
  valueHash: string;
  sample: Sample;
  sessionCount: number;
}

async function tallyValues(
  firestore: Firestore,
  scope: ReportScope,
  { filter, key }: ParsedInput<'listAnswerValues'>,
): Promise<ValueTally[]> {
  const tallies = new Map<string, ValueTally>();
  const bounds = getTimeBounds(filter);
  await assertScanWithinLimit(firestore, scope, bounds);
  await scanPages(firestore, scope, { ...bounds, includesDetails: true }, (content) => {
    const { rowCount, columns } = readBlock(content, 'sessions', 'summary');
    const details = readBlock(content, 'sessions', 'details').columns;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      const valueHash = details.valueHashes(rowIndex)[details.answerKeys(rowIndex).indexOf(key)];
      const presentationIds = [columns.presentationId(rowIndex)];
      if (!valueHash || !matchesRecord(scope, columns.userId(rowIndex), presentationIds)) continue;
      const sample = { sessionId: details.id(rowIndex), startedAt: columns.time(rowIndex) };
      if (!isDayInRange(scope.getDay(sample.startedAt), filter)) continue;
      const tally = tallies.get(valueHash) ?? { valueHash, sample, sessionCount: 0 };
      tally.sample = selectLatestSample(tally.sample, sample);
      tally.sessionCount++;
      tallies.set(valueHash, tally);
    }
  });
  return [...tallies.values()].sort(
    (first, second) =>
      second.sessionCount - first.sessionCount || compareSamples(first.sample, second.sample),
  );
}

export async function listAnswerValues(
  { firestore }: ServerContext,
  caller: User,
  input: ParsedInput<'listAnswerValues'>,
): Promise<CallableOutput<'listAnswerValues'>> {
  const scope = await resolveScope(firestore, caller, input.filter);
  const allTallies = await tallyValues(firestore, scope, input);
  const startIndex = input.cursor ?? 0;
  const endIndex = startIndex + REPORT_LIMITS.answerValuesPerPage;
  const tallies = allTallies.slice(startIndex, endIndex);
  const samples = tallies.map(({ sample }) => sample);
  const capturesBySession = await readSampleField(firestore, samples, 'captures');

  return {
    values: tallies.flatMap(({ valueHash, sample, sessionCount }) => {
      const value = parseAnswers(capturesBySession.get(sample.sessionId)).get(input.key);
      // The value differs when the Session has been redacted and its trigger is still pending.
      return value !== undefined && hashText(value) === valueHash ? { value, sessionCount } : [];
    }),
    valueCount: allTallies.length,
    nextCursor: endIndex < allTallies.length ? endIndex : null,
  };
}
