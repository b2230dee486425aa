export interface Preferences {
  isLockEnabled: boolean;
  downloadsOnMobileData: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  isLockEnabled: true,
  downloadsOnMobileData: false,
};
