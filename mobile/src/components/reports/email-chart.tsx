import { calculateOpenRate, countSentEmails, type EmailCounts } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatCount } from '@/lib/format';
import { formatPercent, formatTotal } from '@/lib/reports/figures';

const RING_RADIUS = 44;
const RING_WIDTH = 10;

export function EmailChart({ emails }: { emails: EmailCounts }) {
  const { colors } = useTheme();
  const openRate = calculateOpenRate(emails);
  const sentCount = countSentEmails(emails);
  const bounceNote =
    emails.bounced > 0 ? `${formatCount(emails.bounced, 'bounced email')} not counted.` : undefined;

  if (openRate === null) {
    return (
      <Card>
        <Row
          leading={<IconTile icon="mail" tone="neutral" />}
          title="No emails yet"
          subtitle={bounceNote ?? 'Follow-ups sent in these dates appear here.'}
        />
      </Card>
    );
  }

  const summary = `${formatTotal(emails.opened)} of ${formatTotal(sentCount)} opened`;
  const note = bounceNote ?? 'No emails bounced.';
  return (
    <Card
      accessible
      role="img"
      aria-label={`Email open rate ${formatPercent(openRate)}: ${summary}. ${note}`}
      style={styles.card}
    >
      <PieChart
        donut
        data={[
          { value: emails.opened, color: colors.accent },
          { value: sentCount - emails.opened, color: colors.surfaceStrong },
        ].filter(({ value }) => value > 0)}
        radius={RING_RADIUS}
        innerRadius={RING_RADIUS - RING_WIDTH}
        innerCircleColor={colors.surface}
        centerLabelComponent={() => (
          <AppText variant="heading" isTabular maxFontSizeMultiplier={1}>
            {formatPercent(openRate)}
          </AppText>
        )}
      />
      <View style={styles.text}>
        <AppText variant="heading">{summary}</AppText>
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
