import { randomUUID } from 'node:crypto';

import { importDeck, publishDeck } from '@deckroam/dev/seed/content';
import { createMinimalSeed, seedOrganisation } from '@deckroam/dev/seed/organisations';
import type { CollectionName } from '@deckroam/domain';
import { assignDocument } from '@deckroam/functions/documents/assign-document';
import type { ServerContext } from '@deckroam/functions/server-context';
import { getCollection } from '@deckroam/functions/store/records';

import { createSampleDeck, type SampleDeckOptions } from './sample-deck';

export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;

/** Creates an organisation with no content, whose `manager` and `rep` are in `team`. */
export async function createTestOrganisation(server: ServerContext) {
  const seed = createMinimalSeed('Test Ltd', randomUUID().slice(0, 8));
  const { organisation, admin, manager, rep, team } = await seedOrganisation(server, seed);

  return {
    id: organisation.id,
    admin,
    manager,
    rep,
    team,

    /** Adds a converted document of the manager's to the library. */
    importDocument: (options: SampleDeckOptions) =>
      importDeck(server, manager, createSampleDeck(options)),

    /** Assigns the document to `team`. */
    assignDocument: (documentId: string) =>
      assignDocument(server, manager, {
        documentId,
        assignedTeamIds: [team.id],
        assignedUserIds: [],
      }),

    /** Publishes and assigns to `team`. An existing `presentationId` gets its next version. */
    publishPresentation: (options: SampleDeckOptions & { presentationId?: string }) =>
      publishDeck(server, manager, {
        deck: createSampleDeck(options),
        teamIds: [team.id],
        presentationId: options.presentationId,
      }),

    /** Reads the organisation's records from Firestore. */
    async listRecords<Name extends CollectionName>(name: Name) {
      const query = getCollection(server.firestore, name).where('orgId', '==', organisation.id);
      return (await query.get()).docs.map((snapshot) => snapshot.data());
    },
  };
}
