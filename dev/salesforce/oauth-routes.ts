import { createHash, randomUUID } from 'node:crypto';

import express, { type Response, Router } from 'express';
import { z } from 'zod';

import { BLOCKED_CLIENT_ID, DEMO_APP, DEMO_INSTANCE_URL, DEMO_USERNAME } from './demo-app';
import type { GrantStore } from './grants';

const authorisationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.url(),
  scope: z.string(),
  state: z.string(),
  code_challenge: z.string().length(43),
});

const CONSENT_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Allow access?</title>
<style>body{font:16px/1.5 system-ui;max-width:24rem;margin:20vh auto;padding:0 1.5rem}
button{font:inherit;padding:.6rem 1.5rem;margin-right:.5rem}</style>
<h1>Allow access?</h1><p>This is the Salesforce stand-in. Deckroam asks to act as ${DEMO_USERNAME}.</p>
<form method="post"><button name="decision" value="deny">Deny</button>
<button name="decision" value="allow">Allow</button></form></html>`;

function sendOAuthError(response: Response, error: string, description: string): void {
  response.status(400).json({ error, error_description: description });
}

/** Serves `/services/oauth2`: the web server flow with PKCE, refresh, revocation and user info. */
export function createOAuthRouter(grants: GrantStore): Router {
  const authorisationsByCode = new Map<string, z.infer<typeof authorisationSchema>>();
  const router = Router().use(express.urlencoded());

  function redeemCode(form: Record<string, string>) {
    const { code = '', code_verifier: verifier = '' } = form;
    const authorisation = authorisationsByCode.get(code);
    authorisationsByCode.delete(code);
    const isValid =
      authorisation?.code_challenge === createHash('sha256').update(verifier).digest('base64url') &&
      authorisation.client_id === form.client_id &&
      authorisation.redirect_uri === form.redirect_uri;
    return isValid ? grants.createGrant(authorisation.client_id) : null;
  }

  router.get('/authorize', (_request, response) => {
    response.type('html').send(CONSENT_PAGE);
  });

  router.post('/authorize', (request, response) => {
    const authorisation = authorisationSchema.safeParse(request.query).data;
    if (!authorisation) return sendOAuthError(response, 'invalid_request', 'missing parameter');

    const callbackUrl = new URL(authorisation.redirect_uri);
    callbackUrl.searchParams.set('state', authorisation.state);
    if (authorisation.client_id === BLOCKED_CLIENT_ID) {
      callbackUrl.searchParams.set('error', 'OAUTH_AUTHORIZATION_BLOCKED');
    } else if (request.body.decision === 'allow') {
      const code = randomUUID();
      authorisationsByCode.set(code, authorisation);
      callbackUrl.searchParams.set('code', code);
    } else {
      callbackUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(callbackUrl.href);
  });

  router.post('/token', ({ body: form }, response) => {
    if (form.client_secret !== DEMO_APP.clientSecret) {
      return sendOAuthError(response, 'invalid_client', 'invalid client credentials');
    }
    const tokens =
      form.grant_type === 'refresh_token'
        ? grants.refreshGrant(form.client_id, form.refresh_token)
        : redeemCode(form);
    if (!tokens) return sendOAuthError(response, 'invalid_grant', 'expired access/refresh token');
    response.json({
      ...tokens,
      instance_url: DEMO_INSTANCE_URL,
      scope: 'refresh_token api',
      token_type: 'Bearer',
      issued_at: String(Date.now()),
    });
  });

  router.post('/revoke', (request, response) => {
    grants.revokeToken(request.body.token);
    response.end();
  });

  router.get('/userinfo', (request, response) => {
    if (grants.isAuthorised(request.headers.authorization)) {
      response.json({ preferred_username: DEMO_USERNAME });
    } else {
      response.status(403).send('Bad_OAuth_Token');
    }
  });

  return router;
}
