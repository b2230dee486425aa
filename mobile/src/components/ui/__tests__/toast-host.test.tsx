import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { dismissToast, showToast } from '@/store/toast-store';

import { ToastHost } from '../toast-host';

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
  render(<ToastHost />);
});
afterEach(() => jest.useRealTimers());

test('hides a toast after its duration', async () => {
  await act(async () => showToast({ message: 'Saved' }));

  await advanceTimers(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});

test('gives a replacement toast its full duration', async () => {
  await act(async () => showToast({ message: 'Saved' }));
  await advanceTimers(3000);
  await act(async () => showToast({ message: 'Published' }));

  await advanceTimers(3000);

  expect(screen.getByText('Published')).toBeOnTheScreen();
});

test('keeps a toast that the action itself shows', async () => {
  const action = { label: 'Undo', onPress: () => showToast({ message: 'Restored' }) };
  await act(async () => showToast({ message: 'Archived', action }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

test('shows a toast above the keyboard', async () => {
  useKeyboardState.mockImplementationOnce((selector) => selector({ height: 300 }));

  await act(async () => showToast({ message: 'Not sent' }));

  const { style } = screen.UNSAFE_getByProps({ role: 'status' }).props;
  expect(StyleSheet.flatten(style).bottom).toBeGreaterThan(300);
});
