import { act, screen, waitFor } from 'expo-router/testing-library';

import { createDraftContent } from '../../../../test-support/builders';
import { addPackageDocument } from '../../../../test-support/fake-packages';
import { FakeWebView, scriptsByPath } from '../../../../test-support/fake-web-view';
import { pressButton, renderSignedIn } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';
import { MAXIMUM_RELOAD_COUNT } from '../html-slide';

const BUDGET_MESSAGE = { type: 'capture', key: 'budget', value: '5000' };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** Opens a presentation of five HTML5 slides. The fourth has the key `pricing`. */
async function openPresentation() {
  const scenario = createRepScenario();
  const { server, manager, rep, device, publishToRep } = scenario;
  const { slides } = createDraftContent([addPackageDocument(server, manager, { pageCount: 5 })]);
  slides[3].key = 'pricing';
  await renderSignedIn(device, rep, `/presentations/${publishToRep({ slides }).id}`);

  const readHostPage = ({ props }) => device.files.get(props.path)?.toString() ?? '';
  const findView = (slideNumber) =>
    waitFor(() => {
      const view = screen
        .UNSAFE_getAllByType(FakeWebView)
        .find((candidate) => readHostPage(candidate).includes(`"slideId":"slide-${slideNumber}"`));
      expect(view).toBeDefined();
      return view;
    });

  async function postMessage(slideNumber, message) {
    const { props } = await findView(slideNumber);
    await act(async () => props.onMessage(JSON.stringify(message)));
  }

  async function terminateView(slideNumber) {
    const { props } = await findView(slideNumber);
    await act(async () => props.onTerminate());
  }

  const getLastScript = async (slideNumber) =>
    scriptsByPath.get((await findView(slideNumber)).props.path)?.at(-1);

  return { ...scenario, readHostPage, findView, postMessage, terminateView, getLastScript };
}

async function startMeeting() {
  const presentation = await openPresentation();
  await pressButton('Present');
  await presentation.findView(1);
  return presentation;
}

async function saveMeeting() {
  for (const label of ['End', 'Continue', 'Save meeting']) await pressButton(label);
  await screen.findByRole('button', { name: 'Send follow-up' });
}

test('acceptance 5: the summary lists what a slide captured offline', async () => {
  const { device, postMessage } = await startMeeting();
  act(() => device.setConnected(false));

  await postMessage(1, BUDGET_MESSAGE);
  await saveMeeting();

  expect(screen.getByText('budget')).toBeOnTheScreen();
  expect(screen.getByText('5000')).toBeOnTheScreen();
});

test('records neither a preloaded slide’s capture nor an invalid one', async () => {
  const { server, postMessage } = await startMeeting();

  await postMessage(2, BUDGET_MESSAGE);
  await postMessage(1, { ...BUDGET_MESSAGE, value: { amount: 5000 } });
  await saveMeeting();

  await waitFor(() => expect(server.listRecords('sessions')).toMatchObject([{ captures: [] }]));
});

test('shows the page only once it is ready', async () => {
  const { postMessage } = await startMeeting();
  expect(screen.getByTestId('loading-html-page')).toHaveStyle({ opacity: 0 });

  await postMessage(1, { type: 'ready' });

  expect(screen.getByTestId('html-page')).toBeVisible();
});

test.each([
  [{ type: 'goto', target: 'pricing' }, '4 / 5'],
  [{ type: 'goto', target: 'slide-3' }, '3 / 5'],
  [{ type: 'next' }, '2 / 5'],
])('follows %j', async (message, counter) => {
  const { postMessage } = await startMeeting();

  await postMessage(1, message);
  await pressButton('Show tools');

  expect(screen.getByText(counter)).toBeOnTheScreen();
});

test('gives a web view to the current slide and its neighbours only', async () => {
  const { postMessage, findView } = await startMeeting();

  await postMessage(1, { type: 'goto', target: 'slide-3' });
  await findView(4);

  expect(screen.UNSAFE_getAllByType(FakeWebView)).toHaveLength(3);
});

test('leaves the slide while the app is in the background', async () => {
  const { device, postMessage, getLastScript } = await startMeeting();
  await postMessage(1, { type: 'ready' });

  await act(async () => device.setForeground(false));
  expect(await getLastScript(1)).toContain('"leave"');

  await act(async () => device.setForeground(true));
  expect(await getLastScript(1)).toContain('"enter"');
});

test('reloads a terminated web view with the answers', async () => {
  const { postMessage, terminateView, findView, readHostPage } = await startMeeting();
  await postMessage(1, BUDGET_MESSAGE);

  await terminateView(1);

  expect(readHostPage(await findView(1))).toContain('{"key":"budget","value":"5000"}');
});

test('stops reloading a web view that keeps terminating', async () => {
  const { terminateView } = await startMeeting();

  for (let count = 0; count <= MAXIMUM_RELOAD_COUNT; count++) await terminateView(1);

  expect(screen.getByText('This slide has stopped working.')).toBeOnTheScreen();
});

test('shares web storage within a meeting, and not with the next', async () => {
  const { postMessage, getLastScript } = await startMeeting();
  const storage = { local: [['plan', 'lease']], session: [], cookies: [] };
  await postMessage(1, { type: 'storage', storage });
  await postMessage(1, { type: 'ready' });
  expect(await getLastScript(1)).toContain('lease');

  await saveMeeting();
  for (const label of ['Back', /^Demo Presentation/, 'Present']) await pressButton(label);
  await postMessage(1, { type: 'ready' });

  expect(await getLastScript(1)).not.toContain('lease');
});

test('reports an unknown goto target, and stays on the slide', async () => {
  const { server, postMessage } = await startMeeting();

  await postMessage(1, { type: 'goto', target: 'absent' });

  await waitFor(() => expect(server.listRecords('scriptErrors')[0].message).toContain('"absent"'));
  expect(screen.getByText('1 / 5')).toBeOnTheScreen();
});

test('keeps a queued script error out of the rep’s unsent items', async () => {
  const { device, postMessage } = await startMeeting();
  act(() => device.setConnected(false));
  await postMessage(1, { type: 'error', message: 'total is not defined' });
  await saveMeeting();

  await pressButton('Back');
  await pressButton(/Offline/);

  expect(await screen.findByText('Meeting: Demo Presentation')).toBeOnTheScreen();
  expect(screen.queryByText('Slide error')).toBeNull();
});

test('queues no script error in a rehearsal', async () => {
  const { device, postMessage } = await openPresentation();
  act(() => device.setConnected(false));
  await pressButton('More options');
  await pressButton('Rehearse');

  await postMessage(1, { type: 'error', message: 'total is not defined' });

  expect([...device.keyValueEntries.values()].join()).not.toContain('total is not defined');
});

test('says why a slide that is not downloaded can’t play offline', async () => {
  const { device } = await openPresentation();
  await pressButton('More options');
  await pressButton('Remove download');
  await screen.findByRole('button', { name: /^Download/ });
  act(() => device.setConnected(false));

  await pressButton('More options');
  await pressButton('Rehearse');

  expect(await screen.findByText(/Connect to play it/)).toBeOnTheScreen();
});
