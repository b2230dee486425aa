import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCornerStyle, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';

import { AppPressable } from './app-pressable';
import { AppText } from './app-text';
import { FrostedPanel } from './frosted-panel';
import { Icon, type IconName } from './icon';

/** Five labels fit 360 points up to this font scale. Above it, only the selected tab has one. */
const MAX_SCALE_FOR_ALL_LABELS = 1.15;
const MAX_LABEL_SCALE = 1.6;
const MAX_BADGE_COUNT = 99;

export interface TabItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  items: readonly TabItem<Key>[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ items, selectedKey, onSelect }: TabBarProps<Key>) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { sideInset, bottomInset } = useLayoutMetrics(sizes.maxFloatingWidth);
  const showsAllLabels = useWindowDimensions().fontScale <= MAX_SCALE_FOR_ALL_LABELS;

  return (
    <FrostedPanel
      role="tablist"
      cornerStyle={styles.corners}
      style={[styles.bar, { left: sideInset, right: sideInset, bottom: bottomInset }]}
    >
      {items.map(({ key, label, icon, badgeCount = 0 }) => {
        const isSelected = key === selectedKey;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <AppPressable
            key={key}
            role="tab"
            label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              haptics.play('selection');
              onSelect(key);
            }}
            style={[styles.tab, isSelected && { backgroundColor: colors.accentTint }]}
          >
            <View>
              <Icon name={icon} size={22} color={color} />
              {badgeCount > 0 && (
                <View style={[styles.badge, { backgroundColor: colors.accent }]}>
                  <AppText
                    variant="tab"
                    color="onAccent"
                    allowFontScaling={false}
                    numberOfLines={1}
                    isCentered
                  >
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            {(showsAllLabels || isSelected) && (
              <AppText
                variant="tab"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </AppText>
            )}
          </AppPressable>
        );
      })}
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  corners: getCornerStyle('bar'),
  bar: { position: 'absolute', flexDirection: 'row', height: sizes.tabBar, padding: spacing.xs },
  tab: {
    ...getCornerStyle('card'),
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  badge: {
    ...getCornerStyle('chip'),
    position: 'absolute',
    top: -spacing.xs - spacing.xxs,
    left: spacing.md + spacing.xxs,
    minWidth: spacing.lg,
    height: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
