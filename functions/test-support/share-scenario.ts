import { randomUUID } from 'node:crypto';

import type { EmailItem, EmailSend, ViewerEvent } from '@deckroam/domain';
import { onTestFinished } from 'vitest';

import { createPublishInput, createReadyDocument, createSlide } from './content';
import { createSentEmail, serveWebApp } from './shares';
import { createId, createTestServer } from './test-server';

const BROWSER_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.5 Mobile/15E148 Safari/604.1';

export async function requestAsBrowser(url: string, options: RequestInit = {}) {
  const response = await fetch(url, {
    ...options,
    headers: { 'User-Agent': BROWSER_USER_AGENT, ...options.headers },
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

/**
 * Sends a presentation (item 0) and a two-page document (item 1). The presentation has the slides
 * `welcome`, `skipped`, which is skipped, and `budget`, whose answer in the meeting was 5000.
 */
export async function createShareScenario(fields: Partial<EmailSend> = {}) {
  const server = await createTestServer();
  const webApp = await serveWebApp(server);
  onTestFinished(webApp.close);

  const document = await createReadyDocument(server);
  const question = { kind: 'text', prompt: 'What is your budget?', answerName: 'Budget' } as const;
  const input = createPublishInput(createId(server.manager), [
    { ...createSlide(document.id, 0), id: 'welcome' },
    { ...createSlide(document.id, 1), id: 'skipped' },
    { id: 'budget', title: null, notes: null, question },
  ]);
  const { presentation } = await server.call(server.manager, 'publishPresentation', input);
  const meeting: Partial<EmailItem> = {
    skippedSlideIds: ['skipped'],
    captures: [{ key: 'Budget', value: '5000', at: 0 }],
  };
  const items = [{ record: presentation, ...meeting }, { record: document }];
  const { send, urls } = await createSentEmail(server, items, fields);

  return {
    server,
    document,
    presentation,
    send,
    urls,
    getSend: () => server.getRecord('emailSends', send.id),
    getActivity: () => server.getRecord('emailActivities', send.id),
    getPreviewUrl: async () =>
      (await server.call(server.manager, 'getEmailPreviewUrl', { sendId: send.id })).url,
    postEvents(events: ViewerEvent[], { batchId = randomUUID(), viewerUrl = urls.viewer } = {}) {
      const body = JSON.stringify([{ batchId, events }]);
      return requestAsBrowser(`${viewerUrl}/events`, { method: 'POST', body });
    },
  };
}
