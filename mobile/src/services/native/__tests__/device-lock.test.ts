import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { nativeDeviceLock } from '../device-lock';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s, isEnrolled is %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);

  expect(await nativeDeviceLock.isEnrolled()).toBe(expected);
});

test.each([{ success: true }, { success: false, error: 'user_cancel' }])(
  'resolves to the success of %j',
  async (result) => {
    authenticateAsync.mockResolvedValue(result);

    expect(await nativeDeviceLock.authenticate()).toBe(result.success);
  },
);
