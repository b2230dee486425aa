import which from 'which';

import { CommandError } from './command';

const INSTALL_HINTS = {
  firebase: 'install the Firebase CLI with "npm install -g firebase-tools@14"',
  java: 'install Java 17 or later, which the Firestore emulator needs',
  chromium: 'install Chromium, or set DECKROAM_CHROMIUM_PATH to a Chrome or Chromium executable',
  weed: 'install SeaweedFS',
};

/** Returns the path of `executable`, or throws a message that says how to install `name`. */
export function findPrerequisite(name: keyof typeof INSTALL_HINTS, executable: string = name) {
  const path = which.sync(executable, { nothrow: true });
  if (!path) throw new CommandError(`${executable} was not found: ${INSTALL_HINTS[name]}.`);
  return path;
}

export function findChromium(): string {
  return findPrerequisite('chromium', process.env.DECKROAM_CHROMIUM_PATH || 'chromium');
}
