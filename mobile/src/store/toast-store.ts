import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Heights of the mounted panels above a floating bar, which a toast must not cover. */
  offsets: { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, offsets: [] }));

let suppressionCount = 0;

/** Drops every toast until the returned function is called, so that none covers a slide. */
export function suppressToasts(): () => void {
  suppressionCount += 1;
  dismissToast();
  return () => void (suppressionCount -= 1);
}

/** Raises toasts by `height` until the returned function is called. */
export function addToastOffset(height: number): () => void {
  const offset = { height };
  useToastStore.setState(({ offsets }) => ({ offsets: [...offsets, offset] }));
  return () =>
    useToastStore.setState(({ offsets }) => ({
      offsets: offsets.filter((other) => other !== offset),
    }));
}

/** Replaces the visible toast, if any. */
export function showToast(toast: Toast): void {
  if (suppressionCount === 0) useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
