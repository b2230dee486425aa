import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

async function renderTwoPresentations() {
  const { device, rep, publishToRep } = createRepScenario();
  publishToRep({ title: 'Commercial solar', tags: ['Solar'] });
  publishToRep({ title: 'Café price guide', tags: ['Pricing'] });
  await renderSignedIn(device, rep);
  await screen.findByText('Commercial solar');
}

test('lists the slide count, version and download state', async () => {
  await renderTwoPresentations();

  expect(
    await screen.findByRole('button', { name: 'Commercial solar, 3 slides, v1, Ready offline' }),
  ).toBeOnTheScreen();
});

test('searches titles without regard to accents', async () => {
  await renderTwoPresentations();

  fireEvent.changeText(screen.getByLabelText('Search titles and slides'), 'cafe');

  expect(screen.getByText('Café price guide')).toBeOnTheScreen();
  expect(screen.queryByText('Commercial solar')).toBeNull();
});

test('filters by tag', async () => {
  await renderTwoPresentations();

  fireEvent.press(screen.getByLabelText('Solar'));

  expect(screen.getByText('Commercial solar')).toBeOnTheScreen();
  expect(screen.queryByText('Café price guide')).toBeNull();
});

test('downloads on mobile data when asked', async () => {
  const { device, rep, publishToRep } = createRepScenario();
  device.setMetered(true);
  const { id } = publishToRep();
  await renderSignedIn(device, rep, `/presentations/${id}`);

  await pressButton('Download now');

  expect(await screen.findByRole('button', { name: 'Present' })).toBeOnTheScreen();
});

test('gives a rep no way to edit or assign', async () => {
  const { device, rep, publishToRep } = createRepScenario();
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}`);

  await pressButton('More options');

  expect(await screen.findByText('Remove download')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Edit|Assign)$/)).toBeNull();
});

test('explains a link to a presentation that is not assigned', async () => {
  const { device, rep } = createRepScenario();

  await renderSignedIn(device, rep, '/presentations/unknown');

  expect(await screen.findByText('This presentation isn’t available')).toBeOnTheScreen();
});
