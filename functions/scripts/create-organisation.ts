import { parseArgs } from 'node:util';

import { applicationDefault, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createOrganisation } from '../src/users/create-organisation';

const USAGE =
  'Usage: npm run create-organisation -- --project ID --name NAME --admin-email EMAIL --admin-name NAME [--time-zone IANA_NAME]';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      project: { type: 'string', default: '' },
      name: { type: 'string', default: '' },
      'time-zone': { type: 'string', default: 'UTC' },
      'admin-email': { type: 'string', default: '' },
      'admin-name': { type: 'string', default: '' },
    },
  });
  const missingOptions = Object.entries(values).filter(([, value]) => value === '');
  if (missingOptions.length > 0) {
    throw new Error(`Missing ${missingOptions.map(([name]) => `--${name}`).join(', ')}\n${USAGE}`);
  }
  return values;
}

try {
  const options = parseOptions();
  initializeApp({ projectId: options.project, credential: applicationDefault() });
  const { organisation, admin } = await createOrganisation(
    { firestore: getFirestore() },
    {
      name: options.name,
      timeZone: options['time-zone'],
      admin: { email: options['admin-email'], displayName: options['admin-name'] },
    },
  );
  console.log(`Created ${organisation.name} (${organisation.id}). ${admin.email} can now sign in.`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
