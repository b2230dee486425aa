import { z } from 'zod';

import { createS3MediaStore } from '../s3-media-store';
import { testMediaStoreContract } from './media-store-contract';

const settingsJson = z
  .string('DECKROAM_S3_TEST_SETTINGS is not set: use npm run test:s3')
  .parse(process.env.DECKROAM_S3_TEST_SETTINGS);

testMediaStoreContract(() => createS3MediaStore(JSON.parse(settingsJson)));
