import type { Page } from '@playwright/test';

const HOLD_MS = 500;

/** Holds the handle of the slide at `fromIndex` and moves it to `toIndex`, without releasing. */
export async function dragSlide(page: Page, fromIndex: number, toIndex: number): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  const target = await handles.nth(toIndex).boundingBox();
  if (!target) throw new Error(`the slide at toIndex ${toIndex} is not visible`);
  await handles.nth(fromIndex).hover();
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 4, { steps: 30 });
  await page.waitForTimeout(HOLD_MS);
}

/** Counts the page images and thumbnails in the preview's file store. */
export function countStoredImages(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('deckroam-preview-files'));
    const paths = await getResult(database.transaction('files').objectStore('files').getAllKeys());
    return paths.filter((path) => String(path).endsWith('.webp')).length;
  });
}
