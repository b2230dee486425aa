import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import type { Action } from './app-pressable';
import { FloatingButton } from './floating-button';
import { ScreenFrame, type ScreenProps } from './screen-frame';

const CREATE_BUTTON_OFFSET = sizes.tabBar + spacing.md;

interface TabScreenProps extends ScreenProps {
  title: string;
  createAction?: Action;
}

/** The frame of a tab. The tab navigator draws TabBar over it. */
export function TabScreen({ createAction, ...screenProps }: TabScreenProps) {
  const { sideInset, bottomInset } = useLayoutMetrics(sizes.maxFloatingWidth);
  return (
    <ScreenFrame
      {...screenProps}
      controlsHeight={createAction ? CREATE_BUTTON_OFFSET + sizes.floatingControl : sizes.tabBar}
      controls={
        createAction && (
          <View
            style={[
              styles.create,
              { right: sideInset, bottom: bottomInset + CREATE_BUTTON_OFFSET },
            ]}
          >
            <FloatingButton kind="create" {...createAction} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  create: { position: 'absolute' },
});
