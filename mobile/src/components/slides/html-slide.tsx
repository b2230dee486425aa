import {
  type ErrorCode,
  getErrorCode,
  getUserMessage,
  type PageManifestSlide,
} from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { getCornerStyle, presentColors, sizes, spacing } from '@/constants/theme';
import { useManifest } from '@/hooks/use-media';
import { isOutage } from '@/lib/backend/user-backend';

import { HtmlPage } from './html-page';
import { PageSlide } from './page-slide';
import type { PlayableSlide } from './playable-slide';

/** A web view holds tens of megabytes, so only this many slides on each side have one. */
const PRELOAD_COUNT = 1;

/** A page that keeps ending its process is given up after this many reloads. */
export const MAXIMUM_RELOAD_COUNT = 3;

const FILMSTRIP_CLEARANCE = 140;

interface HtmlSlideProps {
  slide: PlayableSlide & PageManifestSlide;
  html: { packageId: string; path: string };
  index: number;
  offset: number;
}

/** The slide's cover, and over it the running page once that is ready. */
export function HtmlSlide(props: HtmlSlideProps) {
  return (
    <>
      <PageSlide slide={props.slide} />
      {Math.abs(props.offset) <= PRELOAD_COUNT && <HtmlPlayer key={props.slide.id} {...props} />}
    </>
  );
}

function HtmlPlayer({ slide, html, index, offset }: HtmlSlideProps) {
  const manifest = useManifest(slide.content);
  const htmlPackage = manifest.data?.packages?.[html.packageId];
  const [terminationCount, setTerminationCount] = useState(0);
  const [loadErrorCode, setLoadErrorCode] = useState<ErrorCode | null>(null);
  const errorCode = manifest.error ? getErrorCode(manifest.error) : loadErrorCode;

  function reloadSlide(): void {
    if (manifest.error) void manifest.refetch();
    setTerminationCount(0);
    setLoadErrorCode(null);
  }

  if (errorCode) return <FailurePanel message={describeError(errorCode)} onRetry={reloadSlide} />;
  if (terminationCount > MAXIMUM_RELOAD_COUNT) {
    return <FailurePanel message="This slide has stopped working." onRetry={reloadSlide} />;
  }
  if (!htmlPackage) return null;
  return (
    <HtmlPage
      key={terminationCount}
      slide={slide}
      index={index}
      isCurrent={offset === 0}
      htmlPackage={{ ...htmlPackage, id: html.packageId, source: slide.content.source }}
      pagePath={html.path}
      onLoadError={setLoadErrorCode}
      onTerminate={() => setTerminationCount(terminationCount + 1)}
    />
  );
}

function describeError(errorCode: ErrorCode): string {
  return isOutage(errorCode)
    ? 'This slide isn’t on your phone. Connect to play it.'
    : getUserMessage(errorCode);
}

function FailurePanel({ message, onRetry }: { message: string; onRetry: () => void }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View role="status" style={styles.panel}>
        <AppText style={styles.message}>{message}</AppText>
        <Button variant="plain" label="Retry" onPress={onRetry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: FILMSTRIP_CLEARANCE,
  },
  panel: {
    ...getCornerStyle('card'),
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: presentColors.elevated,
  },
  message: { flexShrink: 1 },
});
