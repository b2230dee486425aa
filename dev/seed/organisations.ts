import { randomUUID } from 'node:crypto';

import type { Role, Team, User } from '@deckroam/domain';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';
import { createOrganisation } from '@deckroam/functions/users/create-organisation';
import { createUser } from '@deckroam/functions/users/create-user';

interface Profile {
  email: string;
  displayName: string;
}

interface OrganisationSeed {
  name: string;
  teamNames: string[];
  admin: Profile;
  members: (Profile & { role: Role; teamName: string })[];
}

export const DEMO_ORGANISATION: OrganisationSeed = {
  name: 'Demo Solar',
  teamNames: ['North', 'South'],
  admin: { email: 'admin@example.com', displayName: 'Demo Admin' },
  members: [
    {
      email: 'manager@example.com',
      displayName: 'Demo Manager',
      role: 'manager',
      teamName: 'North',
    },
    {
      email: 'manager2@example.com',
      displayName: 'Demo Manager 2',
      role: 'manager',
      teamName: 'South',
    },
    { email: 'rep@example.com', displayName: 'Demo Rep', role: 'rep', teamName: 'North' },
    { email: 'rep2@example.com', displayName: 'Demo Rep 2', role: 'rep', teamName: 'North' },
    { email: 'rep3@example.com', displayName: 'Demo Rep 3', role: 'rep', teamName: 'South' },
  ],
};

/** An administrator, a manager and a rep whose addresses start with `emailPrefix`, and one team. */
export function createMinimalSeed(name: string, emailPrefix: string): OrganisationSeed {
  const teamName = 'Sales';
  return {
    name,
    teamNames: [teamName],
    admin: { email: `${emailPrefix}-admin@example.com`, displayName: 'Demo Admin' },
    members: [
      {
        email: `${emailPrefix}-manager@example.com`,
        displayName: 'Demo Manager',
        role: 'manager',
        teamName,
      },
      { email: `${emailPrefix}-rep@example.com`, displayName: 'Demo Rep', role: 'rep', teamName },
    ],
  };
}

export const EMPTY_ORGANISATION = createMinimalSeed('Empty Ltd', 'empty');

/** Creates the organisation, teams and users. `manager` and `rep` are the first with that role. */
export async function seedOrganisation(context: ServerContext, seed: OrganisationSeed) {
  const { organisation, admin } = await createOrganisation(context, {
    ...seed,
    timeZone: 'Europe/London',
  });
  const orgId = organisation.id;

  const teams: Team[] = seed.teamNames.map((name) => ({ id: randomUUID(), orgId, name }));
  for (const team of teams)
    await getCollection(context.firestore, 'teams').doc(team.id).create(team);

  const members: User[] = [];
  for (const { teamName, ...profile } of seed.members) {
    const teamIds = teams.filter(({ name }) => name === teamName).map(({ id }) => id);
    members.push(await createUser(context, { ...profile, orgId, teamIds }));
  }

  const manager = members.find(({ role }) => role === 'manager');
  const rep = members.find(({ role }) => role === 'rep');
  const team = teams.find(({ id }) => rep?.teamIds.includes(id));
  if (!manager || !rep || !team)
    throw new Error(`${seed.name} needs a manager and a rep in a team`);
  return { organisation, admin, manager, rep, members, team, teams };
}
