import { AppError } from '@deckroam/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { setTitle } from '../draft-content';
import { AUTOSAVE_DELAY_MS, DraftEditor } from '../draft-editor';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createEditor() {
  const drafts = {
    save: vi.fn(async () => {}),
    discard: vi.fn(async () => {}),
    publish: vi.fn(async () => {}),
  };
  const content = { title: 'Offer', tags: [], slides: [], personalFields: [], expiresAt: null };
  const editor = new DraftEditor(drafts, 'id', { content, saveStatus: 'unchanged' });
  return {
    drafts,
    editor,
    enterTitle: (title) => editor.edit((current) => setTitle(current, title)),
    listSavedTitles: () => drafts.save.mock.calls.map(([, saved]) => saved.title),
  };
}

test('saves a burst of edits once', async () => {
  const { enterTitle, listSavedTitles } = createEditor();

  enterTitle('A');
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  enterTitle('AB');
  await vi.runAllTimersAsync();

  expect(listSavedTitles()).toEqual(['AB']);
});

test('leaving without a change makes no draft', async () => {
  const { editor, drafts } = createEditor();

  await editor.leave();

  expect(drafts.save).not.toHaveBeenCalled();
});

test('leaving saves without waiting for the delay', async () => {
  const { editor, enterTitle, listSavedTitles } = createEditor();

  enterTitle('A');
  await editor.leave();

  expect(listSavedTitles()).toEqual(['A']);
});

test('leaving rejects when the save fails', async () => {
  const { editor, drafts, enterTitle } = createEditor();
  drafts.save.mockRejectedValue(new AppError('storage-full', 'injected'));

  enterTitle('A');

  await expect(editor.leave()).rejects.toMatchObject({ code: 'storage-full' });
});

test('leaving discards empty content', async () => {
  const { editor, drafts, enterTitle } = createEditor();

  enterTitle('');
  await editor.leave();

  expect(drafts.discard).toHaveBeenCalledWith('id');
});

test('an edit made during a write is still unsaved after it', async () => {
  const { editor, enterTitle } = createEditor();

  enterTitle('A');
  const write = editor.flush();
  enterTitle('AB');
  await write;

  expect(editor.store.getState().saveStatus).toBe('saving');
});

test('never saves after discarding', async () => {
  const { editor, drafts, enterTitle } = createEditor();

  enterTitle('A');
  await editor.discard();
  enterTitle('AB');
  await vi.runAllTimersAsync();
  await editor.leave();

  expect(drafts.save).not.toHaveBeenCalled();
});

test('never saves after publishing has begun', async () => {
  const { editor, enterTitle, listSavedTitles } = createEditor();

  enterTitle('A');
  const publication = editor.publish();
  enterTitle('AB');
  await publication;
  await vi.runAllTimersAsync();
  await editor.leave();

  expect(listSavedTitles()).toEqual(['A']);
});

test('accepts edits again after publishing fails', async () => {
  const { editor, drafts, enterTitle, listSavedTitles } = createEditor();
  drafts.publish.mockRejectedValue(new AppError('unavailable', 'injected'));

  await expect(editor.publish()).rejects.toMatchObject({ code: 'unavailable' });
  enterTitle('A');
  await vi.runAllTimersAsync();

  expect(listSavedTitles()).toEqual(['A']);
});
