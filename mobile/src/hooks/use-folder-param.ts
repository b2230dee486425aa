import { useRoute } from 'expo-router';

/**
 * Returns the route's `folder` parameter, or the empty string. `useLocalSearchParams` decodes a
 * value a second time, which alters a name such as "50%25".
 */
export function useFolderParam(): string {
  const params: { folder?: unknown } | undefined = useRoute().params;
  return typeof params?.folder === 'string' ? params.folder : '';
}
