import express, { type RequestHandler } from 'express';

import { createPageRouter } from './activity-page';
import { createFaultInjector } from './faults';
import { createGrantStore } from './grants';
import { createOAuthRouter } from './oauth-routes';
import { createOrgData } from './org-data';
import { createRestRouter } from './rest-api';
import { startHttpServer } from '../http-server';

export type SalesforceServer = Awaited<ReturnType<typeof startSalesforceServer>>;

/** Starts the Salesforce stand-in on loopback. Port 0 selects a free port. */
export async function startSalesforceServer(port: number) {
  const data = createOrgData();
  const grants = createGrantStore();
  const { injectFaults, failNextRequest } = createFaultInjector();

  const requireSession: RequestHandler = (request, response, next) => {
    if (grants.isAuthorised(request.headers.authorization)) return next();
    const message = 'Session expired or invalid';
    response.status(401).json([{ errorCode: 'INVALID_SESSION_ID', message }]);
  };

  const app = express();
  app.use(injectFaults);
  app.use('/services/oauth2', createOAuthRouter(grants));
  app.use('/services/data/:version', requireSession, createRestRouter(data));
  app.post('/apps/:clientId/expire-sessions', (request, response) => {
    grants.expireSessions(request.params.clientId);
    response.sendStatus(204);
  });
  app.post('/apps/:clientId/revoke', (request, response) => {
    grants.revokeGrants(request.params.clientId);
    response.sendStatus(204);
  });
  app.use(createPageRouter(data));

  const { countGrants, expireSessions, revokeGrants } = grants;
  const server = await startHttpServer(app, port);
  return { ...server, data, countGrants, expireSessions, revokeGrants, failNextRequest };
}
