import { parseFirebaseOptions } from '../options';

test('maps the variables to Firebase options', () => {
  const options = parseFirebaseOptions({
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  });

  expect(options).toEqual({ apiKey: 'key', projectId: 'project' });
});

test('names each variable that is missing or empty', () => {
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: undefined,
  };

  expect(() => parseFirebaseOptions(variables)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  );
});
