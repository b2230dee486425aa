import { afterAll, beforeAll, expect, test } from 'vitest';

import { createRulesEnvironment } from '../test-support/rules-environment';
import { createSession } from '../test-support/session-builder';

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

function canCreateSession(fields) {
  const session = createSession({ id: 'rep', orgId: 'org' }, fields);
  return rules.isAllowed('rep', (client) => client.set(`sessions/${session.id}`, session));
}

test('a phone cannot mark its Session as erased', async () => {
  expect(await canCreateSession({})).toBe(true);
  expect(await canCreateSession({ erasedAt: 1 })).toBe(false);
});
