import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { StatusLabel } from '@/components/ui/status-label';
import { spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import type { Change } from '@/lib/reports/figures';

const DIRECTIONS = {
  up: { icon: 'arrow-up-right', tone: 'success', prefix: 'up ' },
  down: { icon: 'arrow-down-right', tone: 'danger', prefix: 'down ' },
  none: { icon: 'minus', tone: 'neutral', prefix: '' },
} as const;

interface ChangeTileProps {
  label: string;
  /** Null when there is nothing to measure. The tile then shows `emptyLabel`. */
  value: string | null;
  emptyLabel?: string;
  change: Change | null;
}

/** A headline figure, with its change from the previous period. */
export function ChangeTile({ label, value, emptyLabel, change }: ChangeTileProps) {
  const { isLargeText } = useLayoutMetrics();
  const { prefix, ...appearance } = DIRECTIONS[change?.direction ?? 'none'];
  const comparison = change ? `, ${prefix}${change.label} from the previous period` : '';

  return (
    <Card
      accessible
      aria-label={`${label}: ${value ?? emptyLabel}${comparison}`}
      style={[styles.tile, !isLargeText && styles.equalWidth]}
    >
      <AppText variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      {change && <StatusLabel label={change.label} {...appearance} />}
      {value === null && emptyLabel && <StatusLabel label={emptyLabel} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
  equalWidth: { flexBasis: 0 },
  label: { marginBottom: spacing.xs },
});
