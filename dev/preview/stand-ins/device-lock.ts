import type { DeviceLock } from '@/services/device';

import { useDeviceState } from '../device-state';
import { showPrompt } from './prompt';

const PROMPT_HTML = `
  <form method="dialog">
    <h2>Unlock Deckroam</h2>
    <p>Simulated Face ID or passcode</p>
    <button value="cancel">Cancel</button>
    <button value="approve" autofocus>Approve</button>
  </form>`;

export const previewDeviceLock: DeviceLock = {
  isEnrolled: async () => useDeviceState.getState().hasPasscode,

  async authenticate() {
    if (!useDeviceState.getState().hasPasscode) return false;
    return (await showPrompt('Device lock', PROMPT_HTML)) === 'approve';
  },
};
