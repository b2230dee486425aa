import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { showToast } from '@/store/toast-store';

import { assignPresentation } from '../../../../test-support/builders';
import { pressButton, renderSignedIn, swipeToNextSlide } from '../../../../test-support/render-app';
import { createRepScenario } from '../../../../test-support/rep-scenario';

afterEach(() => jest.restoreAllMocks());

async function startMeeting() {
  const scenario = createRepScenario();
  const presentation = scenario.publishToRep();
  await renderSignedIn(scenario.device, scenario.rep, `/presentations/${presentation.id}`);
  await pressButton('Present');
  await screen.findByRole('slider', { name: 'Slides' });
  return { ...scenario, presentation };
}

async function endMeeting() {
  await pressButton('End');
  await pressButton('Continue');
}

test('acceptance 4: presents every slide offline and saves a local Session', async () => {
  const { server, device } = await startMeeting();
  act(() => device.setConnected(false));

  for (const slideNumber of [2, 3]) {
    await swipeToNextSlide();
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: slideNumber });
  }
  await swipeToNextSlide();
  await endMeeting();
  await pressButton('Save meeting');

  expect(await screen.findByText('3/3')).toBeOnTheScreen();
  expect(screen.getByText('Saved on phone')).toBeOnTheScreen();
  expect(server.listRecords('sessions')).toEqual([]);
});

test('acceptance 12: records version 1, then plays version 2', async () => {
  const { server, device, presentation, publishToRep } = await startMeeting();
  publishToRep({ title: 'Second edition' }, presentation.id);
  act(() => device.setForeground(true));
  await screen.findByText(/Version 2/, { includeHiddenElements: true });

  await endMeeting();
  await pressButton('Save meeting');
  await screen.findByText('Meeting summary');
  await pressButton('Back');
  await pressButton(/^Second edition/);
  await pressButton('Present');
  await endMeeting();
  await pressButton('Save meeting');

  await waitFor(() =>
    expect(server.listRecords('sessions')).toMatchObject([
      { presentationVersion: 1 },
      { presentationVersion: 2 },
    ]),
  );
});

test('holds the display in Present mode until End', async () => {
  const { device } = await startMeeting();
  expect(device.isInPresentMode).toBe(true);

  await endMeeting();

  expect(device.isInPresentMode).toBe(false);
});

test('saves the outcome and notes', async () => {
  const { server } = await startMeeting();
  await endMeeting();

  fireEvent.press(await screen.findByRole('radio', { name: 'Negative' }));
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Budget is frozen.');
  await pressButton('Save meeting');

  await waitFor(() =>
    expect(server.listRecords('sessions')).toMatchObject([
      { outcome: 'negative', notes: 'Budget is frozen.' },
    ]),
  );
});

test('records nothing for a discarded meeting', async () => {
  const { server } = await startMeeting();
  await endMeeting();

  await pressButton('Discard this meeting');
  await pressButton('Discard');

  expect(await screen.findByText('1 of 1 ready offline')).toBeOnTheScreen();
  expect(screen.queryByText('You have an unfinished meeting')).toBeNull();
  expect(server.listRecords('sessions')).toEqual([]);
});

test('changes slide through a screen reader action', async () => {
  await startMeeting();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: 'Slide 2 of 3' });
});

test('shows the client a closing screen without the outcome or notes', async () => {
  await startMeeting();

  await pressButton('End');

  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  expect(screen.queryByText(/Positive|Notes/)).toBeNull();
});

test('reaches any slide from the grid', async () => {
  await startMeeting();

  await pressButton('All slides');
  await pressButton('Go to slide 3: Page 3');

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 3 });
});

test('follows a link to another page of the same PDF', async () => {
  await startMeeting();
  const y = Dimensions.get('window').height / 2;

  await act(async () => fireGestureHandler(getByGestureTestId('slide-tap'), [{ x: 5, y }]));

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 3 });
});

test('asks before Android’s back button ends the meeting', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startMeeting();

  act(() => void addListener.mock.calls.at(-1)[1]());

  expect(await screen.findByText('End this meeting?')).toBeOnTheScreen();
});

test('shows no toast over a slide', async () => {
  await startMeeting();

  act(() => showToast({ message: 'Moved to Archived' }));

  expect(screen.queryByText('Moved to Archived')).toBeNull();
});

test('finishes and uploads a meeting whose presentation was unassigned during it', async () => {
  const { server, device, presentation } = await startMeeting();
  assignPresentation(server, presentation.id, {});
  act(() => device.setForeground(true));
  await screen.findByText('This presentation isn’t available', { includeHiddenElements: true });

  await swipeToNextSlide();
  await swipeToNextSlide();
  await swipeToNextSlide();
  await endMeeting();
  await pressButton('Save meeting');

  await waitFor(() => expect(server.listRecords('sessions')[0]?.slideViews).toHaveLength(3));
});

test('records nothing in a rehearsal', async () => {
  const { server, device, rep, publishToRep } = createRepScenario();
  await renderSignedIn(device, rep, `/presentations/${publishToRep().id}`);
  await pressButton('More options');
  await pressButton('Rehearse');
  await screen.findByRole('slider');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Present', disabled: false })).toBeOnTheScreen();
  expect(server.listRecords('sessions')).toEqual([]);
});
