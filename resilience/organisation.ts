import { randomUUID } from 'node:crypto';

import type { User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { createUser } from '@deckroam/functions/users/create-user';

import { createTestOrganisation } from '../e2e/support/test-organisation';

/** Creates an organisation with one presentation, which is assigned to each rep that is added. */
export async function createOrganisation(context: ServerContext) {
  const organisation = await createTestOrganisation(context);
  await organisation.publishPresentation({ title: 'Pitch', pageCount: 1 });
  return {
    ...organisation,
    addRep: (): Promise<User> =>
      createUser(context, {
        orgId: organisation.id,
        email: `${randomUUID()}@example.com`,
        displayName: 'Demo Rep',
        role: 'rep',
        teamIds: [organisation.team.id],
      }),
  };
}

export type Organisation = Awaited<ReturnType<typeof createOrganisation>>;
