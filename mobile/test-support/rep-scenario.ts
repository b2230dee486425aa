import type { DraftContent } from '@deckroam/domain';

import {
  addDocument,
  addUser,
  assignPresentation,
  createDraftContent,
  publishPresentation,
} from './builders';
import { FakeDevice } from './fake-device';
import { FakeServer } from './fake-server';

/** A rep, their phone, and a manager who can publish three-slide presentations to them. */
export function createRepScenario() {
  const server = new FakeServer();
  const manager = addUser(server, { role: 'manager' });
  const rep = addUser(server);

  function publishToRep(fields: Partial<DraftContent> = {}, presentationId?: string) {
    const content = createDraftContent([addDocument(server, manager)], fields);
    const { id } = publishPresentation(server, manager, content, presentationId);
    return assignPresentation(server, id, { assignedUserIds: [rep.id] });
  }

  return { server, manager, rep, device: new FakeDevice(server), publishToRep };
}
