import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatAge } from '@/lib/format';
import { describeFilter } from '@/lib/reports/report-selection';
import type { LoadedReport } from '@/lib/reports/report-store';

import { ExportSheet } from './export-sheet';

interface ReportHeadingProps {
  loadedReport: LoadedReport;
  canExport: boolean;
}

/** The filter and age of the figures below it. */
export function ReportHeading({ loadedReport, canExport }: ReportHeadingProps) {
  const { scope, selection, filter, loadedAt } = loadedReport;
  const age = formatAge(loadedAt, useCurrentTime());
  const [isExportVisible, setIsExportVisible] = useState(false);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="labelStrong">{describeFilter(selection, filter)}</AppText>
        <AppText variant="caption" color="textMuted">
          {scope === 'own' ? `Your figures, updated ${age}` : `Updated ${age}`}
        </AppText>
      </View>
      {canExport && (
        <Button
          variant="plain"
          icon="share"
          label="Export"
          onPress={() => setIsExportVisible(true)}
        />
      )}
      <ExportSheet
        loadedReport={loadedReport}
        isVisible={isExportVisible}
        onClose={() => setIsExportVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
