import { getButton, openTab, setDeviceState, signIn } from '../support/app-driver';
import { getVisibleText, openChat, selectPerson, sendMessage } from '../support/chat-driver';
import { expect, test } from '../support/fixtures';

const QUEUED_LABEL = 'Queued. Sends when you’re online.';

test('messages written offline reach a teammate on reconnecting', async ({
  page,
  browser,
  organisation,
}) => {
  const { rep, manager, team } = organisation;
  const teammateContext = await browser.newContext();
  const teammatePage = await teammateContext.newPage();
  await Promise.all([signIn(page, rep.email), signIn(teammatePage, manager.email)]);
  await openTab(page, 'Messages');

  await test.step('check 11: queued offline, then received live and marked sent', async () => {
    await openChat(page, team.name);
    await setDeviceState(page, { isAirplaneMode: true });
    await sendMessage(page, 'They asked about batteries.');
    await expect(getVisibleText(page, QUEUED_LABEL)).toBeVisible();
    expect(await organisation.listRecords('messages')).toEqual([]);

    await setDeviceState(page, { isAirplaneMode: false });

    await expect(getVisibleText(page, 'Sent')).toBeVisible();
    await openTab(teammatePage, 'Messages, 1 new');
    await openChat(teammatePage, `${team.name}, 1 unread`);
    await expect(getVisibleText(teammatePage, 'They asked about batteries.')).toBeVisible();
    expect(await organisation.listRecords('messages')).toMatchObject([{ state: 'sent' }]);
    await getButton(teammatePage, 'Back').click();
    await expect(teammatePage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  });

  await test.step('the first messages of a new direct chat arrive in order', async () => {
    const texts = ['Part one', 'Part two', 'Part three'];
    await setDeviceState(page, { isAirplaneMode: true });
    await getButton(page, 'Back').click();
    await getButton(page, 'New chat').click();
    await selectPerson(page, manager.displayName);
    await getButton(page, 'Start chat').click();
    for (const text of texts) await sendMessage(page, text);
    await expect(getVisibleText(page, QUEUED_LABEL)).toBeVisible();

    await setDeviceState(page, { isAirplaneMode: false });

    await openChat(teammatePage, `${rep.displayName}, 3 unread`);
    await expect(getVisibleText(teammatePage, 'New messages')).toBeVisible();
    const positions = [];
    for (const text of texts) {
      const bubble = getVisibleText(teammatePage, text).last();
      positions.push((await bubble.boundingBox())?.y ?? NaN);
    }
    expect(new Set(positions).size).toBe(texts.length);
    expect(positions).toEqual([...positions].sort((first, second) => first - second));
    await expect(getVisibleText(page, 'Sent')).toBeVisible();
  });
  await teammateContext.close();
});
