import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let suppressionCount = 0;

/** Drops every toast until the returned function is called, so that none covers a slide. */
export function suppressToasts(): () => void {
  suppressionCount += 1;
  dismissToast();
  return () => void (suppressionCount -= 1);
}

/** Replaces the visible toast, if any. */
export function showToast(toast: Toast): void {
  if (suppressionCount === 0) useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
