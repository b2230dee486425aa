import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  addDocument,
  addUser,
  createDraftContent,
  publishPresentation,
} from '../../../../test-support/builders';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

/** A manager who has published every page of "Brochure". */
function createScenario({ pageCount = 3 } = {}) {
  const { server, manager, device } = createRepScenario();
  const document = addDocument(server, manager, { title: 'Brochure', pageCount });
  const { id } = publishPresentation(server, manager, createDraftContent([document]));
  const openEditor = (user = manager) => renderSignedIn(device, user, `/presentations/${id}/edit`);
  return { server, manager, device, document, id, openEditor };
}

async function enterTitle(title) {
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
}

test('goes on to Assign after publishing a new presentation', async () => {
  const { device, manager } = createScenario();
  await renderSignedIn(device, manager);

  await pressButton('New presentation');
  await enterTitle('Spring offer');
  await pressButton('Add slides');
  await pressButton(/^Brochure/);
  await pressButton('Select all');
  await pressButton('Add 3 slides');
  await pressButton('Publish');
  await pressButton('Publish now');

  expect(await screen.findByText('Reaches nobody')).toBeOnTheScreen();
});

test('publishes a reordered version with the same slide ids', async () => {
  const { server, id, openEditor } = createScenario();
  await openEditor();

  await pressButton(/^1\. Page 1/);
  await pressButton('Move down');
  await pressButton('Publish');
  await pressButton('Publish now');

  await waitFor(() => expect(screen).toHavePathname(`/presentations/${id}`));
  expect(server.getRecord('presentations', id)).toMatchObject({
    version: 2,
    slides: [{ id: 'slide-2' }, { id: 'slide-1' }, { id: 'slide-3' }],
  });
});

test('Undo puts a removed slide back', async () => {
  await createScenario().openEditor();
  await pressButton(/^2\. Page 2/);
  await pressButton('Remove slide');
  expect(screen.getByText('2 slides')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^2\. Page 2/ })).toBeOnTheScreen();
});

test('saves a tag in the draft', async () => {
  const { server, id, openEditor } = createScenario();
  await openEditor();

  await pressButton('Add tag');
  fireEvent.changeText(screen.getByLabelText('Tag'), ' Solar ');
  await pressButton('Add');
  await screen.findByLabelText('Remove tag Solar');
  await pressButton('Back');

  await waitFor(() => expect(server.getRecord('presentationDrafts', id)?.tags).toEqual(['Solar']));
});

test('saves at once on going to the background', async () => {
  const { device, openEditor } = createScenario();
  await openEditor();
  await enterTitle('Spring offer');

  await act(async () => device.setForeground(false));

  // The app switcher's cover hides the screen.
  expect(screen.getByText('Saved', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('discards a new draft that is left empty', async () => {
  const { server, device, manager } = createScenario();
  await renderSignedIn(device, manager);
  await pressButton('New presentation');
  await waitFor(() => expect(server.listRecords('presentationDrafts')).toHaveLength(1));

  await pressButton('Back');

  await waitFor(() => expect(server.listRecords('presentationDrafts')).toEqual([]));
});

test('discards a draft after confirmation', async () => {
  const { server, openEditor } = createScenario();
  await openEditor();
  await enterTitle('Spring offer');
  await screen.findByText('Saved');

  await pressButton('More options');
  await pressButton('Discard draft');
  await pressButton('Discard');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(server.listRecords('presentationDrafts')).toEqual([]);
});

test('asks before leaving changes that could not be saved', async () => {
  const { device, openEditor } = createScenario();
  await openEditor();
  await enterTitle('Spring offer');
  device.faults.reject('keyValueStore.setItem', 'storage-full');
  await screen.findByText('Not saved');

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('disables Publish offline, with the reason', async () => {
  const { device, openEditor } = createScenario();
  await openEditor();
  await enterTitle('Spring offer');

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to publish.')).toBeOnTheScreen();
});

test('Retry after a lost reply publishes one version', async () => {
  const { server, device, id, openEditor } = createScenario();
  await openEditor();
  await enterTitle('Spring offer');
  device.faults.loseReply('backend.call publishPresentation', { count: 1 });

  await pressButton('Publish');
  await pressButton('Publish now');
  await pressButton('Retry');

  await waitFor(() => expect(screen).toHavePathname(`/presentations/${id}`));
  expect(server.getRecord('presentations', id)?.version).toBe(2);
});

test('a slide whose document was deleted blocks Publish', async () => {
  const { server, document, openEditor } = createScenario({ pageCount: 1 });
  server.deleteRecord('documents', document.id);
  await openEditor();

  await enterTitle('Spring offer');

  expect(screen.getByText('Its document was deleted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('refuses pages beyond the slide limit', async () => {
  await createScenario({ pageCount: 151 }).openEditor();

  await pressButton('Add slides');
  await pressButton(/^Brochure/);
  await pressButton('Select all');

  expect(screen.getByText(/Choose 2 fewer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 151 slides' })).toBeDisabled();
});

test('refuses a manager who is not the owner', async () => {
  const { server, openEditor } = createScenario();

  await openEditor(addUser(server, { role: 'manager' }));

  expect(await screen.findByText('You can’t edit this')).toBeOnTheScreen();
});

test('publishes a slide’s title and notes', async () => {
  const { server, id, openEditor } = createScenario();
  await openEditor();

  await pressButton(/^1\. Page 1/);
  await pressButton('Edit title and notes');
  fireEvent.changeText(screen.getByLabelText('Slide title'), 'Agenda');
  fireEvent.changeText(screen.getByLabelText('Speaker notes'), 'Ask about budget');
  await pressButton('Done');
  await pressButton('Publish');
  await pressButton('Publish now');

  await waitFor(() => expect(screen).toHavePathname(`/presentations/${id}`));
  const { slides } = server.media.readManifest(server.getRecord('presentations', id).manifest);
  expect(slides[0]).toMatchObject({ title: 'Agenda', notes: 'Ask about budget' });
});

test('saves the end of the chosen day as the expiry', async () => {
  const { server, device, id, openEditor } = createScenario();
  await openEditor();

  await pressButton(/^Expiry date/);
  await pressButton(/^Last day/);
  act(() => device.datePickerProps.onChange(new Date(2099, 2, 31, 9)));

  await waitFor(() =>
    expect(server.getRecord('presentationDrafts', id)?.expiresAt).toBe(
      new Date(2099, 3, 1).getTime() - 1,
    ),
  );
});

test('a renamed field keeps its key', async () => {
  await createScenario().openEditor();
  await pressButton(/^Personalisation/);
  await pressButton('Add a field');
  fireEvent.changeText(screen.getByLabelText('Label'), 'Client name');
  await pressButton('Add');
  await waitFor(() => expect(screen.queryByLabelText('Label')).not.toBeOnTheScreen());

  await pressButton(/^Client name/);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Customer');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Customer.*client_name/ })).toBeOnTheScreen();
});

test('a manager who is not the owner edits a copy', async () => {
  const { server, device, id } = createScenario();
  const otherManager = addUser(server, { role: 'manager' });
  await renderSignedIn(device, otherManager, `/presentations/${id}`);

  await pressButton('More options');
  await pressButton('Edit a copy');

  expect(await screen.findByDisplayValue('Demo Presentation (copy)')).toBeOnTheScreen();
});
