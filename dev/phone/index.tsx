import { DEFAULT_BASE_PORT, HOST } from '@deckroam/dev/ports';
import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import {
  createNativeFirebaseClients,
  createNativeServices,
} from '@/services/native/native-services';

import { connectToEmulators, LOCAL_FIREBASE_OPTIONS } from './local-backend';

const basePort = Number(process.env.EXPO_PUBLIC_BASE_PORT ?? DEFAULT_BASE_PORT);
const firebaseClients = createNativeFirebaseClients(LOCAL_FIREBASE_OPTIONS);
connectToEmulators(firebaseClients, HOST, basePort);
const services = createNativeServices(firebaseClients);

registerRootComponent(() => <AppRoot services={services} />);
