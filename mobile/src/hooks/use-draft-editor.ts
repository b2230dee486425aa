import type { PersonalField } from '@deckroam/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DraftEditor, DraftEditorState } from '@/lib/editor/draft-editor';

export const DraftEditorContext = createContext<DraftEditor | null>(null);

export function useDraftEditor(): DraftEditor {
  const editor = use(DraftEditorContext);
  if (!editor) throw new Error('useDraftEditor requires a DraftEditorContext provider');
  return editor;
}

export function useDraftEditorState<Value>(selector: (state: DraftEditorState) => Value): Value {
  return useStore(useDraftEditor().store, selector);
}

export function useDraftPersonalFields(): PersonalField[] {
  return useDraftEditorState((state) => state.content.personalFields);
}
