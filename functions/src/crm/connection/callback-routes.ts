import { type NoticeText, renderAppNoticePage } from '@deckroam/player/viewer';
import { Router } from 'express';

import { CALLBACK_PATH } from './authorisations';
import { completeConnection, type ConnectionOutcome } from './complete-connection';
import type { ServerContext } from '../../server-context';

const APP_URL = 'deckroam://salesforce';

const PAGES: Record<ConnectionOutcome, NoticeText & { status: number }> = {
  connected: {
    status: 200,
    icon: 'check',
    title: 'Salesforce is connected',
    message: 'Your team can now find contacts and log meetings. You can close this page.',
  },
  denied: {
    status: 403,
    icon: 'close',
    title: 'Access wasn’t allowed',
    message: 'Nothing has changed. To connect, start again in Deckroam and choose Allow.',
  },
  'bad-credentials': {
    status: 400,
    icon: 'lock',
    title: 'Salesforce didn’t accept the key and secret',
    message: 'Copy the consumer key and secret from your External Client App again.',
  },
  blocked: {
    status: 403,
    icon: 'lock',
    title: 'Salesforce blocked this app',
    message:
      'Create the External Client App in the Salesforce org that you sign in to, and check that its policies permit your user.',
  },
  'missing-scope': {
    status: 400,
    icon: 'alert',
    title: 'The app needs more access',
    message: 'Give your External Client App the scopes “api” and “refresh_token”, then try again.',
  },
  'state-invalid': {
    status: 410,
    icon: 'clock',
    title: 'This sign-in was used or has expired',
    message: 'Deckroam shows whether Salesforce is connected. If it isn’t, start again there.',
  },
  'not-administrator': {
    status: 403,
    icon: 'lock',
    title: 'Only an administrator can connect',
    message: 'Your Deckroam account is no longer an administrator’s. Nothing has changed.',
  },
  unavailable: {
    status: 503,
    icon: 'alert',
    title: 'Salesforce can’t be reached',
    message: 'Nothing has changed. Wait a few minutes, then start again in Deckroam.',
  },
  refused: {
    status: 400,
    icon: 'alert',
    title: 'Salesforce refused the connection',
    message: 'Check your External Client App against the steps in Deckroam, then try again.',
  },
};

export function createCrmCallbackRouter(context: ServerContext): Router {
  return Router().get(CALLBACK_PATH, async (request, response) => {
    const { searchParams } = new URL(request.url, context.publicUrl);
    const { status, ...text } = PAGES[await completeConnection(context, searchParams)];
    response.status(status).type('html').send(renderAppNoticePage(text, APP_URL));
  });
}
