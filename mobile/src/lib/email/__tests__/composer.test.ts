import { emailSendSchema, UNKNOWN_CLIENT } from '@deckroam/domain';
import { describe, expect, test } from 'vitest';

import {
  createScenario,
  FIRST_SLIDE,
  runBackgroundWork,
  SECOND_SLIDE,
} from '@/lib/__tests__/fixtures';
import { getPresentationContent } from '@/lib/content/content-item';

import { publishPresentation } from '../../../../test-support/builders';
import { restartApp, signInAs } from '../../../../test-support/test-app';
import { createContentDraft, createFollowUpDraft, createResendDraft } from '../composer-draft';
import { composerSchema, isDraftRecipient } from '../composer-form';
import { applyClient, findUnavailableReason } from '../composer-item';
import { createDefaultMessage } from '../default-message';
import { queueEmail } from '../queue-email';

const COMPANY = { key: 'company', label: 'Company', required: true };
const ROOF_AREA = { key: 'roof', label: 'Roof area', required: false };
const CLIENT = {
  clientName: 'Sample Client',
  clientCompany: 'Example Foods',
  clientEmail: 'client@example.com',
};

async function openApp() {
  const scenario = createScenario();
  const publishVersion = (personalFields) =>
    publishPresentation(
      scenario.server,
      scenario.manager,
      { ...scenario.content, personalFields },
      scenario.presentation.id,
    );
  const content = getPresentationContent(publishVersion([COMPANY, ROOF_AREA]));
  const { workspace } = await signInAs(scenario.device, scenario.rep);
  await runBackgroundWork();
  return {
    ...scenario,
    workspace,
    publishVersion,
    draft: createContentDraft(content, CLIENT),
    content,
  };
}

function parseForm(draft, values = {}) {
  return composerSchema.safeParse({
    to: 'client@example.com',
    items: draft.items,
    subject: 'Subject',
    body: 'Message',
    linkLifetimeDays: 90,
    notifiesOnView: true,
    ...values,
  });
}

async function queueDraft(
  workspace,
  draft,
  values = {},
  sendId = workspace.context.createRecordId(),
) {
  await queueEmail(workspace, sendId, parseForm(draft, values).data, draft);
  return workspace.queue.items.get(sendId).operation.record;
}

describe('the form', () => {
  test('needs an item', () => {
    expect(parseForm({ items: [] }).error.issues).toMatchObject([{ path: ['items'] }]);
  });

  test('turns line breaks in the subject into spaces', async () => {
    const { draft } = await openApp();

    expect(parseForm(draft, { subject: 'One\r\nBcc: two\u2028' }).data.subject).toBe(
      'One Bcc: two',
    );
  });

  test('refuses a required field that has only spaces', async () => {
    const { content } = await openApp();
    const draft = createContentDraft(content, { ...UNKNOWN_CLIENT, clientCompany: '  ' });

    expect(parseForm(draft).error.issues).toMatchObject([
      { path: ['items', 0, 'inputs', 0, 'value'], message: 'Enter the company to send this.' },
    ]);
  });

  test('choosing a client replaces only the client’s details', async () => {
    const { content } = await openApp();
    const [item] = createContentDraft(content, { ...CLIENT, values: { roof: '90' } }).items;

    const { inputs } = applyClient(item, { ...CLIENT, clientCompany: 'Example Stores' }, []);

    expect(inputs.map(({ value }) => value)).toEqual(['Example Stores', '90']);
  });

  test.each([
    ['keeps a typed company', [], 'Example Foods'],
    ['clears the previous client’s company', ['Example Foods'], ''],
  ])('choosing a client without a company %s', async (_name, previousDetails, expectedValue) => {
    const { draft } = await openApp();

    const { inputs } = applyClient(draft.items[0], UNKNOWN_CLIENT, previousDetails);

    expect(inputs[0].value).toBe(expectedValue);
  });

  test.each([
    ['Sample Client', true],
    ['Sample Buyer', false],
  ])('a draft’s client without an address matches the contact %s: %s', (clientName, expected) => {
    const draftClient = { ...CLIENT, clientEmail: null };

    expect(isDraftRecipient(draftClient, { ...CLIENT, clientName }, CLIENT.clientEmail)).toBe(
      expected,
    );
  });

  test('the default subject counts the other items', () => {
    const items = ['Pitch', 'Prices', 'Terms'].map((title) => ({ content: { title } }));

    expect(createDefaultMessage({ items, isFollowUp: false }).subject).toBe('Pitch and 2 more');
  });

  test.each([
    ['presentation', [{ id: 'item', status: 'archived' }], /^Archived, so/],
    ['presentation', [{ id: 'item', status: 'expired' }], /^Expired/],
    ['presentation', [], /no longer assigned/],
    ['document', [{ id: 'item', status: 'published' }], /no longer assigned/],
  ])('gives the reason for an unavailable %s among %j', (kind, presentations, reason) => {
    const catalogue = { presentations, documents: [] };

    expect(findUnavailableReason({ kind, id: 'item' }, catalogue)).toMatch(reason);
  });
});

describe('queueing', () => {
  async function openOfflineApp() {
    const app = await openApp();
    app.device.setConnected(false);
    return app;
  }

  test('an email that is queued offline survives a restart', async () => {
    const { workspace, device, draft } = await openOfflineApp();
    const send = await queueDraft(workspace, draft);

    const { queue } = (await restartApp(device)).workspace;

    expect(queue.items.get(send.id).operation.record).toEqual(emailSendSchema.parse(send));
  });

  test('a repeated id queues one email', async () => {
    const { workspace, draft } = await openOfflineApp();
    const { id } = await queueDraft(workspace, draft);

    await queueDraft(workspace, draft, {}, id);

    expect(workspace.queue.items.listValues()).toHaveLength(1);
  });

  test.each([
    ['client@example.com', 'Sample Client'],
    ['other@example.com', ''],
    ['Typed Name <client@example.com>', 'Typed Name'],
  ])('an email to %s has the name %j', async (to, toName) => {
    const { workspace, draft } = await openOfflineApp();

    expect((await queueDraft(workspace, draft, { to })).toName).toBe(toName);
  });

  test('a resend has the same items and a new token', async () => {
    const { workspace, draft } = await openOfflineApp();
    const first = await queueDraft(workspace, draft);

    const resendDraft = createResendDraft(first, 'again', workspace.catalogue.state.get());
    const second = await queueDraft(workspace, resendDraft);

    expect(second.items).toEqual(first.items);
    expect(second.trackingToken).not.toBe(first.trackingToken);
  });

  test.each([
    [null, [3, 3]],
    ['meeting', [2, 3]],
  ])('a resend with sessionId %s has the versions %j', async (sessionId, expectedVersions) => {
    const { workspace, draft, publishVersion } = await openApp();
    const [item] = parseForm(draft).data.items;
    const catalogue = {
      ...workspace.catalogue.state.get(),
      presentations: [publishVersion([COMPANY])],
    };

    const { items } = createResendDraft({ sessionId, items: [item, item] }, 'again', catalogue);

    expect(items.map(({ content }) => content.version)).toEqual(expectedVersions);
  });

  test.each([
    ['failed', 1],
    ['pending', 2],
  ])('editing a %s queue item leaves %i in the queue', async (status, itemCount) => {
    const { workspace, draft } = await openOfflineApp();
    const first = await queueDraft(workspace, draft);
    await workspace.queue.items.update(first.id, (item) => ({ ...item, status }));

    await queueDraft(workspace, createResendDraft(first, 'edit', workspace.catalogue.state.get()));

    expect(workspace.queue.items.listValues()).toHaveLength(itemCount);
  });
});

describe('a follow-up', () => {
  const CAPTURE = { key: 'budget', value: '5000', at: 1 };

  /** Records a meeting, and then installs a version that has other fields. */
  async function createFollowUp() {
    const { workspace, server, presentation, publishVersion } = await openApp();
    const { recorder, downloads, personalisations } = workspace;
    recorder.start(downloads.installed.listValues()[0], [FIRST_SLIDE, SECOND_SLIDE], FIRST_SLIDE, {
      ...personalisations.createBlank(presentation.id),
      ...CLIENT,
      values: { roof: '90' },
      skippedSlideIds: [SECOND_SLIDE.id],
    });
    recorder.setReview({ outcome: 'negative', notes: 'Private note' });
    await recorder.finish();
    publishVersion([COMPANY, { key: 'site', label: 'Site', required: true }]);
    void workspace.refresh();
    await runBackgroundWork();
    const session = { ...server.listRecords('sessions')[0], captures: [CAPTURE] };
    return { workspace, draft: createFollowUpDraft(session, workspace.catalogue.state.get()) };
  }

  test('sends what the meeting showed, although a newer version is installed', async () => {
    const { workspace, draft } = await createFollowUp();

    expect(workspace.downloads.installed.listValues()[0].version).toBe(3);
    expect(parseForm(draft).data.items).toMatchObject([
      {
        version: 2,
        values: { company: 'Example Foods', roof: '90' },
        skippedSlideIds: [SECOND_SLIDE.id],
        captures: [CAPTURE],
      },
    ]);
  });

  test('holds neither the outcome nor the notes', async () => {
    const { workspace, draft } = await createFollowUp();

    expect(JSON.stringify(await queueDraft(workspace, draft))).not.toMatch(/negative|Private/);
  });

  test('can leave the answers out', async () => {
    const { draft } = await createFollowUp();
    const items = [{ ...draft.items[0], includesCaptures: false }];

    expect(parseForm({ items }).data.items[0].captures).toEqual([]);
  });
});
