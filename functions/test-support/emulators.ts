export const PROJECT_ID = 'demo-deckroam';

/** Without these variables the Firebase SDKs would contact Google. */
export function assertEmulatorsConfigured(): void {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set: run these tests with npm test`);
  }
}
