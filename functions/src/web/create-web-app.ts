import compression from 'compression';
import express, { type ErrorRequestHandler, type Express } from 'express';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../server-context';
import { sendNotice } from './send-notice';
import { createCrmCallbackRouter } from '../crm/connection/callback-routes';
import { createPackageRouter } from '../share/package-routes';
import { createTrackingRouter } from '../share/tracking/tracking-routes';
import { createUnsubscribeRouter } from '../share/unsubscribe-routes';
import { createViewerRouter } from '../share/viewer-routes';

/** A route that may be cached replaces `Cache-Control`. */
const DEFAULT_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const handleError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) return next(error);
  if (error instanceof URIError) return sendNotice(response, { kind: 'unknown' });
  // The route's pattern is logged instead of the URL, which holds a token.
  logger.error(`${request.method} ${request.route?.path} failed`, error);
  sendNotice(response, { kind: 'error' });
};

/** Serves everything that a browser requests. It sets no cookie. */
export function createWebApp(context: ServerContext): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(compression());
  app.use((_request, response, next) => {
    response.set(DEFAULT_HEADERS);
    next();
  });

  app.use(createCrmCallbackRouter(context));
  app.use(createPackageRouter(context));
  app.use(createViewerRouter(context));
  app.use(createTrackingRouter(context));
  app.use(createUnsubscribeRouter(context));

  app.use((_request, response) => sendNotice(response, { kind: 'unknown' }));
  app.use(handleError);
  return app;
}
