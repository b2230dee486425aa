import path from 'node:path';

import type { User } from '@deckroam/domain';
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AppProviders } from '@/components/navigation/app-providers';
import type { Services } from '@/services/services';

import type { FakeDevice } from './fake-device';
import { killApp, signInAs, syncWorkspace } from './test-app';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');

// Loads the app before the first test, whose timeout a cold transform cache would otherwise use up.
const routeContext = getMockContext(ROUTES_DIRECTORY);
for (const routePath of routeContext.keys()) routeContext(routePath);

/** Renders the whole app, with real timers. */
export function renderApp(services: Services, initialUrl = '/') {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const result = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
  jest.useRealTimers();
  return result;
}

/** Signs `user` in and syncs, then restarts the app at `initialUrl` and waits until it unlocks. */
export async function renderSignedIn(device: FakeDevice, user: User, initialUrl = '/') {
  await syncWorkspace((await signInAs(device, user)).workspace);
  killApp(device);
  const result = renderApp(device.startProcess(), initialUrl);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return result;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function swipeToNextSlide(): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('slide-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -400 },
      { state: State.END, translationX: -400, velocityX: -1000 },
    ]);
  });
}
