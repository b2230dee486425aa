import type { FirebaseOptions } from 'firebase/app';

interface FirebaseVariables {
  EXPO_PUBLIC_FIREBASE_API_KEY: string | undefined;
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: string | undefined;
}

export function parseFirebaseOptions(variables: FirebaseVariables): FirebaseOptions {
  const missingNames = Object.entries(variables)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. See mobile/.env.example.`,
    );
  }
  return {
    apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}
