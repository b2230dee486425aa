import { text } from 'node:stream/consumers';

import { type HtmlPackage, isPagePath } from '@deckroam/domain';
import {
  createHttpPolicy,
  createSlideCsp,
  PACKAGE_ROUTE_PATH,
  renderSlidePage,
} from '@deckroam/player';
import { Router } from 'express';

import { loadManifest } from '../media/manifests';
import { getMediaKey } from '../media/media-files';
import type { ServerContext } from '../server-context';
import { getPackageUrl, type PackageAddress, signPackageAddress } from './live-slides';
import { resolveShareById, type ShareRefusal } from './resolve-share';
import { loadShownSlides } from './shown-slides';
import { isSameSecret } from './signatures';
import { sendMediaFile } from '../web/send-media-file';
import { sendNotice } from '../web/send-notice';

const ROUTE_PATH = `${PACKAGE_ROUTE_PATH}:sendId/:itemIndex/:packageId/:signature/*path` as const;

/** Finds a package only while its link is open and a slide that the client sees uses it. */
async function resolvePackage(
  context: ServerContext,
  { sendId, itemIndex, packageId }: PackageAddress,
): Promise<{ orgId: string; files: HtmlPackage['files'] } | ShareRefusal> {
  const share = await resolveShareById(context, sendId);
  if ('refusal' in share) return share;
  const { orgId, items } = share.link;
  const linkItem = items[itemIndex];
  if (!linkItem || !share.availableItemIndexes.includes(itemIndex)) return { refusal: 'withdrawn' };

  const slides = await loadShownSlides(context, share, itemIndex);
  const isShown = slides.some(({ page }) => page?.html?.packageId === packageId);
  const manifest = await loadManifest(context, orgId, linkItem.manifest);
  const files = manifest.packages?.[packageId]?.files;
  return isShown && files ? { orgId, files } : { refusal: 'unknown' };
}

/** Serves the files of HTML5 packages at the URLs of `getPackageUrl`. */
export function createPackageRouter(context: ServerContext): Router {
  return Router().get(ROUTE_PATH, async (request, response) => {
    const { sendId, itemIndex, packageId, signature } = request.params;
    const address = { sendId, itemIndex: Number(itemIndex), packageId };
    if (!isSameSecret(signature, signPackageAddress(context, address))) {
      return sendNotice(response, { kind: 'unknown' });
    }
    const sharedPackage = await resolvePackage(context, address);
    if ('refusal' in sharedPackage) return sendNotice(response, { kind: sharedPackage.refusal });

    const { orgId, files } = sharedPackage;
    const path = request.params.path.join('/');
    const file = files.find((entry) => entry.path === path)?.file;
    if (!file) return sendNotice(response, { kind: 'unknown' });

    const policy = createHttpPolicy(getPackageUrl(context, address));
    response.set({
      // As a header, the sandbox also holds for a file that is opened outside the viewer's frame.
      'Content-Security-Policy': `sandbox ${policy.sandbox}; ${createSlideCsp(policy.source)}`,
      // The slide's origin is opaque, so its fonts are cross-origin requests.
      'Access-Control-Allow-Origin': '*',
      // Each reuse is revalidated, so that revocation applies to cached files too.
      'Cache-Control': 'private, no-cache',
    });
    if (!isPagePath(path)) return sendMediaFile(context, orgId, file, response);

    const html = await text(await context.mediaStore.read(getMediaKey(orgId, file.sha256)));
    const filePaths = files.map((entry) => entry.path);
    response.type('html').send(renderSlidePage({ html, path, filePaths, policy }));
  });
}
