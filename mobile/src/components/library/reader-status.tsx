import type { ErrorCode } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Skeleton } from '@/components/ui/skeleton';
import { StackScreen } from '@/components/ui/stack-screen';
import { SLIDE_ASPECT_RATIO, spacing } from '@/constants/theme';
import { useIsConnected } from '@/hooks/use-workspace';

export function ReaderLoading({ title, progress }: { title: string; progress: number }) {
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        <View style={styles.progress}>
          <AppText variant="labelStrong" numberOfLines={1} isCentered>
            Opening {title}…
          </AppText>
          <ProgressBar label="Opening the document" progress={progress} />
        </View>
        <Skeleton aspectRatio={SLIDE_ASPECT_RATIO} />
        <Skeleton aspectRatio={SLIDE_ASPECT_RATIO} />
      </ScreenScrollView>
    </StackScreen>
  );
}

export function ReaderError({ errorCode, onRetry }: { errorCode: ErrorCode; onRetry: () => void }) {
  const isOffline = !useIsConnected() && errorCode === 'unavailable';
  return (
    <StackScreen onBack={navigateBack}>
      <ScreenScrollView>
        {isOffline ? (
          <EmptyState
            icon="wifi-off"
            tone="neutral"
            title="This document isn’t on your phone"
            message="Connect to read it. Turn on Keep offline to have it with you next time."
            action={{ label: 'Retry', icon: 'refresh-cw', onPress: onRetry }}
          />
        ) : (
          <ErrorState
            title="The document can’t be opened"
            errorCode={errorCode}
            onRetry={onRetry}
          />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, paddingVertical: spacing.sm },
});
