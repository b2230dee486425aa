import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { parseFirebaseOptions } from '@/services/firebase/options';
import {
  createNativeFirebaseClients,
  createNativeServices,
} from '@/services/native/native-services';

// Expo inlines a variable only where the source names it in full.
const firebaseOptions = parseFirebaseOptions({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
});
const services = createNativeServices(createNativeFirebaseClients(firebaseOptions));

registerRootComponent(() => <AppRoot services={services} />);
