import { AppState } from 'react-native';

import { nativeAppLifecycle } from '../app-lifecycle';

function recordReports(states) {
  const reports = [];
  nativeAppLifecycle.subscribe((isForeground) => reports.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  for (const state of states) emitState(state);
  return reports;
}

test('reports a move to the background and back', () => {
  expect(recordReports(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

test('reports nothing for a system prompt', () => {
  expect(recordReports(['inactive', 'active'])).toEqual([]);
});

test('reports the app switcher as inactive', () => {
  const reports = [];
  nativeAppLifecycle.subscribeToActivity((isActive) => reports.push(isActive));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  for (const state of ['inactive', 'background', 'active']) emitState(state);

  expect(reports).toEqual([false, false, true]);
});
