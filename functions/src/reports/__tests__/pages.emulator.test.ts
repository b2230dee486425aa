import { beforeEach, expect, test, vi } from 'vitest';

import { createReportFixture, JULY } from '../../../test-support/reports';
import { createSession } from '../../../test-support/session-builder';
import { matchFailure } from '../../../test-support/test-server';
import { getPageGroup, getPageId, getPages } from '../fact-pages';
import { PageChanges } from '../page-changes';
import { compactPage, hasPendingFacts } from '../page-content';
import { MAXIMUM_SCANNED_PAGE_COUNT } from '../scan-pages';
import { replaceFact, syncFacts } from '../sync-facts';

let fixture;
beforeEach(async () => {
  fixture = await createReportFixture();
});

/** Commits a fact as a trigger does that fails before compaction. */
async function writePendingFact(session) {
  const changes = new PageChanges(fixture.firestore, 'sessions');
  await replaceFact(changes, 'sessions', { id: session.id, data: session });
  await fixture.firestore.runTransaction(async (transaction) => changes.write(transaction));
}

test('counts a pending fact in place of the compacted one', async () => {
  const session = await fixture.addSession({ outcome: 'neutral' });

  await writePendingFact({ ...session, outcome: 'positive' });

  expect((await fixture.getReport()).totals.outcomes).toMatchObject({ positive: 1, neutral: 0 });
});

test('keeps a fact that is written during compaction', async () => {
  await writePendingFact(createSession(fixture.rep));
  const [stalePage] = await fixture.listPages();
  await writePendingFact(createSession(fixture.rep));
  vi.spyOn(stalePage.ref, 'get').mockResolvedValue(stalePage);

  await compactPage(stalePage.ref);

  expect((await fixture.getReport()).totals.sessionCount).toBe(2);
});

test('leaves no pending fact after concurrent triggers', async () => {
  const sessions = Array.from({ length: 5 }, () => createSession(fixture.rep));
  await Promise.all(sessions.map((item) => fixture.writeRecord('sessions', item.id, item)));

  await Promise.all(sessions.map(({ id }) => syncFacts(fixture.firestore, 'sessions', [id])));

  const [page] = await fixture.listPages();
  expect(hasPendingFacts(page.data())).toBe(false);
});

test('refuses a range that exceeds the page limit', async () => {
  const { firestore, rep } = fixture;
  const group = getPageGroup(rep.orgId, rep.id, Date.parse(JULY.fromDay));
  const batch = firestore.batch();
  for (let index = 0; index <= MAXIMUM_SCANNED_PAGE_COUNT; index++) {
    const page = { ...group, index };
    batch.set(getPages(firestore).doc(getPageId(page)), page);
  }
  await batch.commit();

  await expect(fixture.getReport()).rejects.toMatchObject(matchFailure('report-too-large'));
});
