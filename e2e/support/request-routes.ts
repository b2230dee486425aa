import type { Page, Route } from '@playwright/test';

import { ports } from './ports';

const PERMISSION_DENIED = {
  status: 403,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { code: 403, status: 'PERMISSION_DENIED', message: 'refused by the test' } },
};

/** Answers each Firestore write to `collection` with PERMISSION_DENIED. */
export async function refuseWrites(page: Page, collection: string): Promise<void> {
  await page.route(/documents:commit/, (route) =>
    route.request().postData()?.includes(`/documents/${collection}/`)
      ? route.fulfill(PERMISSION_DENIED)
      : route.fallback(),
  );
}

/** Points each listener of `collection` at a collection with no rules, which the emulator refuses. */
export async function refuseListeners(page: Page, collection: string): Promise<void> {
  const encodeSource = (id: string) => encodeURIComponent(`"collectionId":"${id}"`);
  await page.route(/\/Listen\/channel/, (route) => {
    const postData = route.request().postData();
    if (!postData?.includes(encodeSource(collection))) return route.fallback();
    return route.fallback({
      postData: postData.replaceAll(encodeSource(collection), encodeSource('refused')),
    });
  });
}

export function isFirestoreUrl(url: URL): boolean {
  return url.port === String(ports.firestore);
}

/** Leaves the matching requests pending. Returns a function that lets them and later ones pass. */
export async function holdRequests(page: Page, isMatch: (url: URL) => boolean) {
  const heldRoutes: Route[] = [];
  let isReleased = false;
  await page.route(isMatch, (route) => (isReleased ? route.fallback() : heldRoutes.push(route)));
  return async function releaseRequests(): Promise<void> {
    isReleased = true;
    await Promise.all(heldRoutes.map((route) => route.fallback()));
  };
}

/**
 * Drops every listener's connection, and suspends the queries of `collection`. The returned
 * function drops the connection of those queries, and of later ones.
 */
export async function suspendQueries(page: Page, collection: string): Promise<() => void> {
  let failQueries = () => {};
  const failure = new Promise<void>((resolve) => (failQueries = resolve));
  await page.route(/\/Listen\/channel/, (route) => route.abort());
  await page.route(/:runQuery/, async (route) => {
    const [{ collectionId }] = route.request().postDataJSON().structuredQuery.from;
    if (collectionId !== collection) return route.fallback();
    await failure;
    await route.abort();
  });
  return failQueries;
}
