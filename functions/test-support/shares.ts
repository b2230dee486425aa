import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  DAY_MS,
  DEFAULT_LINK_LIFETIME_DAYS,
  type EmailItem,
  type EmailSend,
  type LibraryDocument,
  type Presentation,
  QUEUED_EMAIL_STATE,
} from '@deckroam/domain';
import express from 'express';

import { createEmail, createId, type TestServer } from './test-server';
import { getShareLinks, getShareUrls } from '../src/share/share-links';
import { getCollection } from '../src/store/records';
import { createWebApp } from '../src/web/create-web-app';

/** Serves the web app on a loopback port, and makes that the context's `publicUrl`. */
export async function serveWebApp({ context }: TestServer) {
  // Cloud Functions reads the body into `rawBody` before it calls the handler.
  const readBody = express.raw({
    type: () => true,
    limit: '10mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  });
  const app = express().disable('x-powered-by').use(readBody, createWebApp(context));
  const httpServer = createServer(app).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  context.publicUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return {
    url: context.publicUrl,
    close(): void {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

/** A presentation or a ready document, with the fields of its EmailItem that are not empty. */
type TestItem = { record: Presentation | LibraryDocument } & Partial<EmailItem>;

function describeItem({ record, ...fields }: TestItem) {
  const content = 'content' in record ? record.content : record;
  if (!content) throw new Error(`document ${record.id} has no content`);
  const item: EmailItem = {
    kind: 'content' in record ? 'document' : 'presentation',
    id: record.id,
    version: content.version,
    title: record.title,
    values: {},
    skippedSlideIds: [],
    captures: [],
    ...fields,
  };
  const totalCount = 'slides' in content ? content.slides.length : content.pageIds.length;
  return { item, manifest: content.manifest, slideCount: totalCount - item.skippedSlideIds.length };
}

/** Stores an EmailSend of the server's manager as delivery leaves it. Call `serveWebApp` first. */
export async function createSentEmail(
  { context, manager }: TestServer,
  testItems: TestItem[],
  fields: Partial<EmailSend> = {},
) {
  const { firestore } = context;
  const now = context.getTime();
  const entries = testItems.map(describeItem);
  const send: EmailSend = {
    id: createId(manager),
    orgId: manager.orgId,
    userId: manager.id,
    ownerId: manager.id,
    to: createEmail(),
    toName: 'Demo Client',
    subject: 'Our meeting',
    body: 'Here are the slides.',
    itemIds: entries.map(({ item }) => item.id),
    items: entries.map(({ item }) => item),
    sessionId: null,
    trackingToken: randomUUID(),
    linkLifetimeDays: DEFAULT_LINK_LIFETIME_DAYS,
    notifiesOnView: false,
    createdAt: now,
    ...QUEUED_EMAIL_STATE,
    status: 'sent',
    sentAt: now,
    linkExpiresAt: now + DEFAULT_LINK_LIFETIME_DAYS * DAY_MS,
    ...fields,
  };
  const { id, orgId, userId } = send;
  await firestore
    .batch()
    .create(getCollection(firestore, 'emailSends').doc(id), send)
    .create(getShareLinks(firestore).doc(id), {
      orgId,
      items: entries.map(({ item, manifest }) => ({ title: item.title, manifest })),
    })
    .create(getCollection(firestore, 'emailActivities').doc(id), {
      id,
      orgId,
      userId,
      slideCount: entries.reduce((total, { slideCount }) => total + slideCount, 0),
      slideViews: [],
      answers: [],
      events: [],
    })
    .commit();
  return { send, urls: getShareUrls(context, send) };
}
