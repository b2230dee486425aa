import type { Presentation } from '@deckroam/domain';
import { assignDocument } from '@deckroam/functions/documents/assign-document';

import { seedAdministration } from './administration';
import { importDeck, publishDeck } from './content';
import { BATTERY_STORAGE } from './decks/battery-storage';
import { COMMERCIAL_SOLAR } from './decks/commercial-solar';
import type { Deck } from './decks/deck';
import { PRICE_GUIDE } from './decks/price-guide';
import { RETAIL_CASE_STUDY } from './decks/retail-case-study';
import { SAVINGS_OUTLOOK } from './decks/savings-outlook';
import { REVISED_SERVICE_PLANS, SERVICE_PLANS } from './decks/service-plans';
import { seedDemoConversations } from './demo-conversations';
import { DEMO_EMAILS } from './demo-emails';
import { seedDevices } from './devices';
import { seedEmail } from './emails';
import { seedHistory } from './history';
import { DEMO_ORGANISATION, EMPTY_ORGANISATION, seedOrganisation } from './organisations';
import { publishSavingsReview } from './savings-review';
import { seedSession, type SessionSeed } from './sessions';
import type { Backend } from '../backend/start-backend';
import { connectOrganisation } from '../salesforce/connect-organisation';

/** In order of publication, so the last is the newest. The Sessions are the first rep's. */
const PRESENTATIONS: { deck: Deck; teamNames: string[]; sessions?: SessionSeed[] }[] = [
  { deck: SERVICE_PLANS, teamNames: ['South'] },
  {
    deck: BATTERY_STORAGE,
    teamNames: ['North'],
    sessions: [
      {
        client: { clientName: '', clientCompany: 'Example Logistics', clientEmail: null },
        daysAgo: 9,
        startHour: 15,
        outcome: 'negative',
        notes: 'No room for a cabinet until the yard is extended.',
        dwellSeconds: [25, 140, 96],
      },
    ],
  },
  {
    deck: RETAIL_CASE_STUDY,
    teamNames: ['North', 'South'],
    sessions: [
      {
        client: {
          clientName: 'Sample Buyer',
          clientCompany: 'Example Stores',
          clientEmail: 'buyer@example.com',
        },
        crm: { contactId: '003000000000002AAA', isLogged: true },
        daysAgo: 5,
        startHour: 9,
        outcome: 'positive',
        notes: 'Would like to visit one of the pilot stores.',
        dwellSeconds: [18, 122, 87, 64, 203, 71, 156, 40],
      },
    ],
  },
  { deck: SAVINGS_OUTLOOK, teamNames: ['North'] },
  {
    deck: PRICE_GUIDE,
    teamNames: ['North', 'South'],
    sessions: [
      {
        client: { clientName: '', clientCompany: 'Café Example', clientEmail: null },
        daysAgo: 2,
        startHour: 14,
        outcome: 'neutral',
        notes: 'Comparing two other quotes. Call again after their board meeting.',
        dwellSeconds: [12, 58, 274, 93, 131],
      },
    ],
  },
  {
    deck: COMMERCIAL_SOLAR,
    teamNames: ['North', 'South'],
    sessions: [
      {
        client: {
          clientName: 'Sample Client',
          clientCompany: 'Example Foods',
          clientEmail: 'client@example.com',
        },
        crm: { contactId: '003000000000001AAA', isLogged: false },
        daysAgo: 1,
        startHour: 10,
        outcome: 'positive',
        notes: 'Example Foods prefers the lease. Survey agreed for the main warehouse.',
        dwellSeconds: [34, 124, 365, 62, 98, 47, 55, 211, 88, 38],
      },
      {
        daysAgo: 12,
        startHour: 11,
        outcome: 'none',
        notes: '',
        dwellSeconds: [21, 75, 160, 44, 109, 30],
      },
    ],
  },
];

/** The decks whose documents are assigned too, so that they appear in the reps' Library. */
const HANDOUTS = [PRICE_GUIDE, RETAIL_CASE_STUDY];

/** Creates the empty organisation, and the demo organisation with its content and activity. */
export async function seedBackend({ context, runWithoutTriggers }: Backend): Promise<void> {
  await seedOrganisation(context, EMPTY_ORGANISATION);
  const organisation = await seedOrganisation(context, DEMO_ORGANISATION);
  const { admin, manager, rep, team, teams } = organisation;
  await seedAdministration(context, admin, team.id);
  await connectOrganisation(context, admin);
  await publishSavingsReview(context, manager, [team.id]);

  const presentations = new Map<Deck, Presentation>();
  for (const { deck, teamNames, sessions = [] } of PRESENTATIONS) {
    const teamIds = teams.filter(({ name }) => teamNames.includes(name)).map(({ id }) => id);
    const presentation = await publishDeck(context, manager, { deck, teamIds });
    presentations.set(deck, presentation);
    if (HANDOUTS.includes(deck)) {
      for (const documentId of Object.keys(presentation.documentVersions)) {
        await assignDocument(context, manager, {
          documentId,
          assignedTeamIds: teamIds,
          assignedUserIds: [],
        });
      }
    }
    if (deck === SERVICE_PLANS) {
      await importDeck(context, manager, REVISED_SERVICE_PLANS, presentation.slides[0]?.documentId);
    }
    for (const session of sessions) {
      await seedSession(context, { user: rep, presentation, deck }, session);
    }
    for (const email of DEMO_EMAILS.get(deck) ?? []) {
      await seedEmail(context, { user: rep, presentation, deck }, email);
    }
  }
  await seedDevices(context, organisation.members);
  await seedDemoConversations(context, organisation, presentations);
  await runWithoutTriggers(() => seedHistory(context, organisation, presentations));
}
