import type { DeviceLock } from '@/services/device';

import { useDeviceState } from '../device-state';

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

    const dialog = document.createElement('dialog');
    dialog.className = 'lock-prompt';
    dialog.ariaLabel = 'Device lock';
    dialog.innerHTML = PROMPT_HTML;
    document.body.append(dialog);
    dialog.showModal();

    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    dialog.remove();
    return dialog.returnValue === 'approve';
  },
};
