import {
  type CallableOutput,
  isDayInRange,
  type ParsedInput,
  REPORT_LIMITS,
  type User,
} from '@deckroam/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { hashText, type SessionFact } from './facts';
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
    const summaries = readBlock(content, 'sessions', 'summary');
    for (const [index, details] of readBlock(content, 'sessions', 'details').entries()) {
      const { time, userId, presentationId } = summaries[index] as SessionFact['summary'];
      const valueHash = details.valueHashes[details.answerKeys.indexOf(key)];
      if (!valueHash || !matchesRecord(scope, userId, [presentationId])) continue;
      if (!isDayInRange(scope.getDay(time), filter)) continue;
      const sample = { sessionId: details.id, startedAt: time };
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
