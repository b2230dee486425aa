import { notificationAsync, selectionAsync } from 'expo-haptics';

import { nativeHaptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));

test('plays selection feedback', () => {
  nativeHaptics.play('selection');

  expect(selectionAsync).toHaveBeenCalled();
});

test.each(['success', 'error'])('plays the %s notification', (feedback) => {
  nativeHaptics.play(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});
