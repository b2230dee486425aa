import { randomUUID } from 'node:crypto';

import { type EmailItem, QUEUED_EMAIL_STATE } from '@deckroam/domain';

import { createPublishInput, createReadyDocument, createSlide } from './content';
import { createId, createTestServer } from './test-server';
import { deliverEmail } from '../src/email/delivery/deliver-email';

/** Creates a server with a rep, and a two-slide presentation that is assigned to the rep. */
export async function createDeliveryFixture() {
  const server = await createTestServer();
  const rep = await server.addUser({ role: 'rep' });
  const document = await createReadyDocument(server);
  const presentationId = createId(server.manager);
  const slides = [createSlide(document.id, 0), createSlide(document.id, 1)];

  async function publishVersion(fields: object = {}) {
    const input = createPublishInput(presentationId, slides);
    const content = { ...input.content, ...fields };
    return server.call(server.manager, 'publishPresentation', { ...input, content });
  }
  const { presentation } = await publishVersion();
  await server.updateRecord('presentations', presentationId, { assignedUserIds: [rep.id] });

  const createItem = (fields: Partial<EmailItem> = {}): EmailItem => ({
    kind: 'presentation',
    id: presentationId,
    version: 1,
    title: 'Title on the phone',
    values: {},
    skippedSlideIds: [],
    captures: [],
    ...fields,
  });

  /** Creates an EmailSend as the phone does, and returns its id. */
  async function queueSend({ items = [createItem()], ...fields } = {}): Promise<string> {
    const send = {
      id: createId(rep),
      orgId: rep.orgId,
      userId: rep.id,
      ownerId: rep.id,
      to: 'client@example.com',
      toName: '',
      subject: 'Subject',
      body: 'Message',
      itemIds: items.map(({ id }) => id),
      items,
      sessionId: null,
      trackingToken: randomUUID(),
      linkLifetimeDays: 90,
      notifiesOnView: true,
      createdAt: server.clock.now,
      ...QUEUED_EMAIL_STATE,
      ...fields,
    };
    await server.context.firestore.collection('emailSends').doc(send.id).set(send);
    return send.id;
  }

  const getSend = (sendId: string) => server.getRecord('emailSends', sendId);

  /** Queues a send, runs its trigger and returns the resulting record. */
  async function deliverSend(fields?: Parameters<typeof queueSend>[0]) {
    const sendId = await queueSend(fields);
    await deliverEmail(server.context, sendId);
    return getSend(sendId);
  }

  return {
    ...server,
    rep,
    document,
    presentation,
    slides,
    publishVersion,
    createItem,
    queueSend,
    getSend,
    deliverSend,
  };
}
