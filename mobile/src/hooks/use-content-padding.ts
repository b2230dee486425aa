import { createContext, use } from 'react';

export interface ContentPadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

export const ContentPaddingContext = createContext<ContentPadding | null>(null);

/** Returns the padding that centres scrolling content and clears the floating controls. */
export function useContentPadding(): ContentPadding {
  const padding = use(ContentPaddingContext);
  if (!padding) throw new Error('useContentPadding requires a TabScreen or StackScreen ancestor');
  return padding;
}
