import type { RequestHandler, Response } from 'express';

import type { ServerContext } from '../server-context';
import { resolveShare, type Share, type ShareRefusal } from './resolve-share';
import { sendNotice } from '../web/send-notice';

export const SHARE_PATH = '/s/:sendId/:token';

function sendRefusal(response: Response, { refusal, ...origin }: ShareRefusal): void {
  sendNotice(response, { kind: refusal, ...origin });
}

/** Middleware for routes under `SHARE_PATH`. It answers a refusal itself; see `getShare`. */
export function requireShare(context: ServerContext): RequestHandler {
  return async ({ params }, response, next) => {
    const share = await resolveShare(context, String(params.sendId), String(params.token));
    if ('refusal' in share) return sendRefusal(response, share);
    response.locals.share = share;
    next();
  };
}

/** Returns the share that `requireShare` resolved for this request. */
export function getShare(response: Response): Share {
  return response.locals.share;
}
