import { dismissToast, showToast, useToastStore } from '@/store/toast-store';

const UNDO_LABEL = 'Undo';

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: UNDO_LABEL, onPress: undo } });
}

export function dismissUndoToast(): void {
  if (useToastStore.getState().toast?.action?.label === UNDO_LABEL) dismissToast();
}

/** A focus effect: Undo is offered only while the list that it changes is visible. */
export function dismissUndoToastOnBlur() {
  return dismissUndoToast;
}
