import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Appearance, AppState, Dimensions, Platform } from 'react-native';

import { maintainOrientationLock, nativeDisplay } from '../display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('releases the wake lock that Present mode acquired', async () => {
  await nativeDisplay.enterPresentMode();
  await nativeDisplay.exitPresentMode();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('allows rotation with a lock that the platform supports', async () => {
  await nativeDisplay.enterPresentMode();

  const expected = Platform.select({ ios: OrientationLock.DEFAULT, android: OrientationLock.ALL });
  expect(lockAsync).toHaveBeenCalledWith(expected);
});

test('hides and restores the navigation bar on Android only', async () => {
  await nativeDisplay.enterPresentMode();
  await nativeDisplay.exitPresentMode();

  const expected = Platform.select({ ios: [], android: [true, false] });
  expect(NavigationBar.setHidden.mock.calls.flat()).toEqual(expected);
});

test.each([
  ['a phone in landscape', 'PORTRAIT_UP', { width: 844, height: 390 }],
  ['a tablet', 'DEFAULT', { width: 820, height: 1180 }],
])('returns %s to the %s lock', async (_device, lock, screen) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue(screen);

  await nativeDisplay.exitPresentMode();

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock[lock]);
});

test.each(['enterPresentMode', 'exitPresentMode'])(
  'applies the lock of %s again when the app becomes active',
  async (method) => {
    maintainOrientationLock();
    await nativeDisplay[method]();
    const [expectedLock] = lockAsync.mock.lastCall;
    lockAsync.mockClear();

    const [, emitState] = AppState.addEventListener.mock.lastCall;
    emitState('active');

    expect(lockAsync.mock.calls).toEqual([[expectedLock]]);
  },
);

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('sets the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  nativeDisplay.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
