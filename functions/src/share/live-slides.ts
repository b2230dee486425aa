import type { Page, Question } from '@deckroam/domain';
import { type LiveSlide, PACKAGE_ROUTE_PATH } from '@deckroam/player';

import type { ServerContext } from '../server-context';
import type { SharedContent } from './resolve-share';
import { createSignature } from './signatures';

/** One package of one item of a send. */
export interface PackageAddress {
  sendId: string;
  itemIndex: number;
  packageId: string;
}

export function signPackageAddress(
  context: ServerContext,
  { sendId, itemIndex, packageId }: PackageAddress,
): string {
  return createSignature(context, 'package', sendId, itemIndex, packageId);
}

/** A slide's script can read this URL, so nothing in it depends on the share token. */
export function getPackageUrl(context: ServerContext, address: PackageAddress): string {
  const { sendId, itemIndex, packageId } = address;
  const segments = [sendId, itemIndex, packageId, signPackageAddress(context, address)];
  return `${context.publicUrl}${PACKAGE_ROUTE_PATH}${segments.map(encodeURIComponent).join('/')}/`;
}

/** `slide` is a manifest's slide, or `{ page }` for a document. A plain page gives undefined. */
export function describeLiveSlide(
  context: ServerContext,
  share: SharedContent,
  itemIndex: number,
  { page, question, entryFile }: { page?: Page; question?: Question; entryFile?: string },
): LiveSlide | undefined {
  if (question) return { kind: 'question', question };
  if (!page?.html) return undefined;
  const { packageId, path } = page.html;
  const fields = share.personalFieldsByItem[itemIndex] ?? [];
  return {
    kind: 'html',
    itemIndex,
    packageUrl: getPackageUrl(context, { sendId: share.send.id, itemIndex, packageId }),
    pagePath: path,
    entryFile,
    fieldLabels: Object.fromEntries(fields.map(({ key, label }) => [key, label])),
  };
}
