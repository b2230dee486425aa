import { createLocalServices } from '@deckroam/dev/backend/local-services';
import { getPorts } from '@deckroam/dev/ports';
import { createFunctions } from '@deckroam/functions/create-functions';

function getServices() {
  const basePort = process.env.DECKROAM_BASE_PORT;
  const mediaDirectory = process.env.DECKROAM_MEDIA_DIRECTORY;
  if (!basePort || !mediaDirectory) {
    throw new Error('startBackend must set DECKROAM_BASE_PORT and DECKROAM_MEDIA_DIRECTORY');
  }
  return createLocalServices(getPorts(Number(basePort)), mediaDirectory);
}

export const deckroam = createFunctions({ getServices, secrets: [] });
