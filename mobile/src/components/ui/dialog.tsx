import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { ModalFrame, type ModalProps } from './modal-frame';

interface DialogProps extends ModalProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The caller hides the dialog, at once or after showing `isLoading`. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  ...modalProps
}: DialogProps) {
  return (
    <ModalFrame kind="dialog" label={title} {...modalProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
        <View style={styles.actions}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button variant="secondary" label={cancelLabel} onPress={modalProps.onClose} />
        </View>
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
