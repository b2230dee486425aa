import { getErrorCode } from '@deckroam/domain';
import { RELOAD_PARAMETER } from '@deckroam/player/viewer';
import { type Request, Router } from 'express';
import type { Request as FunctionRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { isAutomatedRequest } from './automated-requests';
import { countOpen, type OpenType } from './count-open';
import { RATE_WINDOW_MS, RateLimitError, recordViewerEvents } from './record-viewer-events';
import { validateBatches } from './validate-batch';
import type { ServerContext } from '../../server-context';
import { renderViewer } from '../render-viewer';
import { getShare, requireShare, SHARE_PATH } from '../require-share';
import { resolveShare, type Share } from '../resolve-share';

export const MAXIMUM_BODY_SIZE_BYTES = 2 ** 20;

const TRANSPARENT_GIF = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

function isOpenCounted(request: Request, share: Share): boolean {
  const isViewerReload = RELOAD_PARAMETER in request.query;
  return !share.isPreview && !isViewerReload && !isAutomatedRequest(request);
}

/** Serves the viewer's page, the email's pixel and the viewer's reports. */
export function createTrackingRouter(context: ServerContext): Router {
  /** Never rejects: a failure to count must not stop the response. */
  async function trackOpen(request: Request, share: Share, type: OpenType): Promise<void> {
    if (!isOpenCounted(request, share)) return;
    await countOpen(context, share.send.id, type).catch((error) =>
      logger.error(`Counting an open of send ${share.send.id} failed`, error),
    );
  }

  const router = Router();

  router.get(SHARE_PATH, requireShare(context), async (request, response) => {
    const share = getShare(response);
    const [page] = await Promise.all([
      renderViewer(context, share),
      trackOpen(request, share, 'link-opened'),
    ]);
    response.type('html').send(page);
  });

  // A refusal also gets the image, so that an old email shows no broken one.
  router.get(`${SHARE_PATH}/pixel.gif`, async (request, response) => {
    const share = await resolveShare(context, request.params.sendId, request.params.token);
    if (!('refusal' in share)) await trackOpen(request, share, 'email-opened');
    response.type('gif').send(TRANSPARENT_GIF);
  });

  router.post(`${SHARE_PATH}/events`, requireShare(context), async (request, response) => {
    const share = getShare(response);
    // Cloud Functions has read the body. It is JSON under any type: `sendBeacon` uses text/plain.
    const { rawBody = Buffer.alloc(0) } = request as Partial<FunctionRequest>;
    if (rawBody.length > MAXIMUM_BODY_SIZE_BYTES) return response.sendStatus(413);
    try {
      const batches = await validateBatches(context, share, rawBody.toString());
      if (share.isPreview) return response.sendStatus(204);
      for (const batch of batches) await recordViewerEvents(context, share.send.id, batch);
      return response.sendStatus(204);
    } catch (error) {
      if (error instanceof RateLimitError) {
        return response.set('Retry-After', String(RATE_WINDOW_MS / 1000)).sendStatus(429);
      }
      if (getErrorCode(error) === 'invalid-input') return response.sendStatus(400);
      throw error;
    }
  });

  return router;
}
