import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { AppText } from '@/components/ui/app-text';
import { FloatingButton } from '@/components/ui/floating-button';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { isLinkAllowed } from '@/lib/library/link-schemes';
import type { UrlOpener } from '@/services/device';
import { showErrorToast } from '@/store/show-error-toast';
import { showToast } from '@/store/toast-store';

import { ReaderError } from './reader-status';

export interface PdfReaderProps {
  uri: string;
  title: string;
  pageCount: number;
  initialPageIndex: number;
}

function openLink(urlOpener: UrlOpener, url: string): void {
  if (isLinkAllowed(url)) urlOpener.openUrl(url).catch(showErrorToast);
  else showToast({ message: 'Only web and email links can be opened.', tone: 'danger' });
}

export function PdfReader({ uri, title, pageCount, initialPageIndex }: PdfReaderProps) {
  const { PdfView, urlOpener } = useServices();
  const { colors } = useTheme();
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(sizes.maxFloatingWidth);
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <ReaderError errorCode="internal" onRetry={() => setHasFailed(false)} />;

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.surface,
          paddingTop: topInset,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <PdfView
        uri={uri}
        initialPageIndex={initialPageIndex}
        backgroundColor={colors.surface}
        onPageChange={setPageIndex}
        onLinkPress={(url) => openLink(urlOpener, url)}
        onError={() => setHasFailed(true)}
      />
      <View style={[styles.bar, { paddingHorizontal: sideInset }]}>
        <FloatingButton kind="back" label="Back" onPress={navigateBack} />
        <FrostedPanel style={styles.caption}>
          <AppText role="heading" variant="labelStrong" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          <AppText
            aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
            variant="label"
            color="textMuted"
            isTabular
          >
            {pageIndex + 1} / {pageCount}
          </AppText>
        </FrostedPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
  caption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.floatingControl,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
