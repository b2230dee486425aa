import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { ModalFrame, type ModalProps } from './modal-frame';
import { SheetScrollView } from './sheet-scroll-view';

interface SheetProps extends ModalProps {
  title: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, footer, children, ...modalProps }: SheetProps) {
  return (
    <ModalFrame kind="sheet" label={title} {...modalProps}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="x" label="Close" onPress={modalProps.onClose} />
      </View>
      <SheetScrollView contentContainerStyle={styles.section}>{children}</SheetScrollView>
      {footer ? <View style={styles.section}>{footer}</View> : null}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
