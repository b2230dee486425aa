import { router } from 'expo-router';

export function openReader(documentId: string, pageIndex = 0): void {
  router.push(`/documents/${documentId}/read?pageIndex=${pageIndex}`);
}
