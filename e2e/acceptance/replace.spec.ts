import { getButton, openTab, signIn } from '../support/app-driver';
import { expect, test } from '../support/fixtures';
import {
  createRevisedFile,
  importPriceGuide,
  publishPages,
  replaceFile,
} from '../support/replace-driver';
import { DAMAGED_FILE } from '../support/upload-driver';

test('a manager replaces a file after a failure, and updates the affected presentation', async ({
  page,
  server,
  organisation,
}) => {
  const { manager } = organisation;
  const document = await importPriceGuide(server, manager);
  const pitch = await publishPages(server, manager, {
    title: 'Pitch',
    document,
    pageIndexes: [0, 2],
  });
  await publishPages(server, manager, { title: 'Unaffected', document, pageIndexes: [3] });
  await signIn(page, manager.email);
  await openTab(page, 'Library');
  await getButton(page, /^Price guide, PDF/).click();

  await replaceFile(page, DAMAGED_FILE);
  await expect(page.getByText('The file wasn’t replaced')).toBeVisible();
  await replaceFile(page, await createRevisedFile());
  await getButton(page, 'Update 1 presentation').click();
  await expect(page.getByRole('checkbox', { name: 'Pitch, 1 slide changed' })).toBeChecked();
  await getButton(page, 'Update 1 presentation').last().click();

  await expect(page.getByText('1 presentation updated')).toBeVisible();
  const presentations = await organisation.listRecords('presentations');
  const [first, second] = pitch.slides;
  expect(presentations.find(({ id }) => id === pitch.id)).toMatchObject({
    version: 2,
    slides: [first, { ...second, pageIndex: 1 }],
  });
  expect(presentations.find(({ id }) => id !== pitch.id)?.version).toBe(1);
});
