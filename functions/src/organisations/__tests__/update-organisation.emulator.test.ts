import { beforeEach, expect, test } from 'vitest';

import { createTestServer, matchFailure } from '../../../test-support/test-server';

let server;
beforeEach(async () => {
  server = await createTestServer();
});

test('changes the time zone and keeps the name', async () => {
  await server.call(server.admin, 'updateOrganisation', { timeZone: 'Asia/Tokyo' });

  expect(await server.getRecord('organisations', server.organisation.id)).toEqual({
    ...server.organisation,
    timeZone: 'Asia/Tokyo',
  });
});

test.each([{ timeZone: 'Europe/Nowhere' }, { timeZone: '+01:00' }, { name: ' ' }])(
  'refuses %j',
  async (input) => {
    await expect(server.call(server.admin, 'updateOrganisation', input)).rejects.toMatchObject(
      matchFailure('invalid-input'),
    );
  },
);
