import { IMAGE_VARIANTS } from '@deckroam/player/viewer';
import { type Request, type Response, Router } from 'express';

import { getMediaKey } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { describeSlide, summariseSlide } from './describe-slides';
import { createPreviewCache, PREVIEW_SIZE_BYTES } from './preview-images';
import { getShare, requireShare, SHARE_PATH } from './require-share';
import { loadShownSlides } from './shown-slides';
import { sendMediaFile } from '../web/send-media-file';

const SLIDES_PATH = `${SHARE_PATH}/items/:itemIndex/slides`;

/** Only the client's browser keeps an image, and briefly, so that a revoked link ends soon. */
const IMAGE_CACHE_CONTROL = 'private, max-age=300';

/** Serves a shown slide's description and images by index. No route takes a media id. */
export function createViewerRouter(context: ServerContext): Router {
  const previewCache = createPreviewCache(context.mediaStore);
  const router = Router();

  async function loadSelection({ params }: Request, response: Response) {
    const itemIndex = Number(params.itemIndex);
    const slides = await loadShownSlides(context, getShare(response), itemIndex);
    return { itemIndex, slides, slide: slides[Number(params.slideIndex)] };
  }

  // Each page declares the rest of its CSP itself, but a `<meta>` element cannot hold this directive.
  router.use(SHARE_PATH, (_request, response, next) => {
    response.set('Content-Security-Policy', "frame-ancestors 'none'");
    next();
  });

  // 410 makes an open viewer reload, without the item.
  router.use(SLIDES_PATH, requireShare(context), ({ params }, response, next) => {
    if (getShare(response).availableItemIndexes.includes(Number(params.itemIndex))) next();
    else response.sendStatus(410);
  });

  router.get(SLIDES_PATH, async (request, response) => {
    const { itemIndex, slides } = await loadSelection(request, response);
    response.json(slides.map((slide) => summariseSlide(getShare(response), itemIndex, slide)));
  });

  router.get(`${SLIDES_PATH}/:slideIndex`, async (request, response, next) => {
    const { slide, ...item } = await loadSelection(request, response);
    if (!slide) return next();
    response.json(describeSlide(context, getShare(response), { ...item, slide }));
  });

  router.get(`${SLIDES_PATH}/:slideIndex/:variant.webp`, async (request, response, next) => {
    const variant = IMAGE_VARIANTS.find((name) => name === request.params.variant);
    const page = (await loadSelection(request, response)).slide?.page;
    if (!variant || !page) return next();

    const { orgId } = getShare(response).link;
    const file = variant === 'thumbnail' ? page.thumbnail : page.image;
    response.set('Cache-Control', IMAGE_CACHE_CONTROL);
    if (variant === 'preview' && file.sizeBytes > PREVIEW_SIZE_BYTES) {
      response.type('webp').send(await previewCache.forceFetch(getMediaKey(orgId, file.sha256)));
    } else {
      await sendMediaFile(context, orgId, file, response);
    }
  });

  return router;
}
