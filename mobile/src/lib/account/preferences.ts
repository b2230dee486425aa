export interface Preferences {
  isLockEnabled: boolean;
  downloadsOnMobileData: boolean;
  /** The default of `notifiesOnView` for a new email. */
  notifiesOnEmailView: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  isLockEnabled: true,
  downloadsOnMobileData: false,
  notifiesOnEmailView: true,
};
