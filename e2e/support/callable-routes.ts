import type { CallableName } from '@deckroam/domain';
import type { Page } from '@playwright/test';

/** Drops the connection of the next call of `name`. */
export async function failNextCall(page: Page, name: CallableName): Promise<void> {
  let hasFailed = false;
  await page.route(/deckroam-call$/, (route) => {
    if (hasFailed || route.request().postDataJSON()?.data.name !== name) return route.fallback();
    hasFailed = true;
    return route.abort();
  });
}
