import {
  expectSlideShown,
  getButton,
  signIn,
  startPresenting,
  swipeSlide,
} from '../support/app-driver';
import { expect, test } from '../support/fixtures';

async function dispatchTouches(page, frames) {
  const client = await page.context().newCDPSession(page);
  for (const [index, touchPoints] of frames.entries()) {
    await client.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  return () => client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, organisation }) => {
  await organisation.publishPresentation({ title: 'Solar pitch', pageCount: 3 });
  await signIn(page, organisation.rep.email);
  await startPresenting(page, 'Solar pitch');
  await expectSlideShown(page, 'Slide 1');
});

test('a drag moves a zoomed slide instead of turning the page', async ({ page }) => {
  const spreads = [20, 30, 45, 60, 80, 100, 120];
  const frames = spreads.map((spread) => [
    { id: 0, x: 195 - spread, y: 420 },
    { id: 1, x: 195 + spread, y: 420 },
  ]);
  await (
    await dispatchTouches(page, frames)
  )();
  const image = page.getByRole('slider').getByAltText('Slide 1', { exact: true });
  const zoomedBox = await image.boundingBox();
  expect(zoomedBox.width).toBeGreaterThan(500);

  await swipeSlide(page);

  await expect.poll(async () => (await image.boundingBox()).x).toBeLessThan(zoomedBox.x);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '1');
});

test('the pointer follows the finger instead of turning the page', async ({ page }) => {
  await getButton(page, 'Pointer').click();

  const release = await dispatchTouches(
    page,
    [300, 250, 200, 100].map((x) => [{ x, y: 420 }]),
  );

  await expect
    .poll(async () => (await page.getByTestId('pointer').boundingBox()).x)
    .toBeLessThan(110);
  await release();
  await expectSlideShown(page, 'Slide 1');
});
