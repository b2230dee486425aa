import { randomUUID } from 'node:crypto';

import {
  idSchema,
  type Organisation,
  timeZoneSchema,
  titleSchema,
  type User,
} from '@deckroam/domain';
import { z } from 'zod';

import { parseInput } from '../callables/parse-input';
import type { ServerContext } from '../server-context';
import { insertUser, newUserSchema } from './create-user';
import { getCollection } from '../store/records';

const newOrganisationSchema = z.object({
  id: idSchema.default(() => randomUUID()),
  name: titleSchema,
  timeZone: timeZoneSchema.default('UTC'),
  admin: newUserSchema.pick({ id: true, email: true, displayName: true }),
});

/** Creates an organisation and its first administrator, both or neither. */
export async function createOrganisation(
  { firestore }: Pick<ServerContext, 'firestore'>,
  input: z.input<typeof newOrganisationSchema>,
): Promise<{ organisation: Organisation; admin: User }> {
  const { id, name, timeZone, admin: profile } = parseInput(newOrganisationSchema, input);
  const organisation = {
    id,
    name,
    timeZone,
    crmConnected: false,
    crmInstanceUrl: null,
    contentRevision: 0,
  };
  const admin: User = newUserSchema.parse({ ...profile, orgId: id, role: 'admin' });

  await firestore.runTransaction(async (transaction) => {
    await insertUser(firestore, transaction, admin);
    transaction.create(getCollection(firestore, 'organisations').doc(id), organisation);
  });
  return { organisation, admin };
}
