import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { Badge } from './badge';
import { Icon } from './icon';
import { getRowLabel, ROW_PADDING, RowContent, type RowContentProps } from './row-content';

interface RowProps extends RowContentProps {
  value?: string;
  /** Emphasises `value` over the title, for a result such as an answer. */
  isValueStrong?: boolean;
  badge?: { label: string; tone: Tone };
  hasChevron?: boolean;
  /** Rendered outside the row's pressable, so that it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  value,
  isValueStrong,
  badge,
  hasChevron,
  trailing,
  onPress,
  ...contentProps
}: RowProps) {
  const content = (
    <RowContent {...contentProps}>
      {value ? (
        <AppText
          variant={isValueStrong ? 'heading' : 'body'}
          color={isValueStrong ? 'text' : 'textMuted'}
          isTabular
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {badge && <Badge label={badge.label} tone={badge.tone} />}
      {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
    </RowContent>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <AppPressable
          role="button"
          label={getRowLabel(contentProps.title, contentProps.subtitle, value, badge?.label)}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '45%',
    paddingRight: ROW_PADDING,
  },
});
