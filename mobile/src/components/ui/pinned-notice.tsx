import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/hooks/use-content-padding';

import { Notice } from './notice';

/** A Notice that goes before a screen's list, and stays visible while the list scrolls. */
export function PinnedNotice(props: ComponentProps<typeof Notice>) {
  const { paddingTop, paddingHorizontal } = useContentPadding();
  return (
    <View style={{ paddingVertical: paddingTop, paddingHorizontal }}>
      <Notice {...props} />
    </View>
  );
}
