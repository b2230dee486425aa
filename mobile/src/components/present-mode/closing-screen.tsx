import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { PlayableSlide } from '@/components/slides/playable-slide';
import { SlideThumbnail } from '@/components/slides/slide-thumbnail';
import { ToolButton } from '@/components/slides/slide-tools';
import { ToolsOverlay } from '@/components/slides/tools-overlay';
import { AppText } from '@/components/ui/app-text';
import { presentColors, spacing } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';

const COVER_WIDTH = 208;

interface ClosingScreenProps {
  title: string;
  coverSlide: PlayableSlide | undefined;
  personalValues: Record<string, string>;
  onBack: () => void;
}

/** What the client sees after the last slide. It holds nothing about the meeting's outcome. */
export function ClosingScreen({ title, coverSlide, personalValues, onBack }: ClosingScreenProps) {
  useHardwareBack(onBack);
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      {coverSlide?.page && (
        <View style={styles.cover}>
          <SlideThumbnail
            slide={coverSlide}
            personalValues={personalValues}
            width={COVER_WIDTH}
            radius="card"
          />
        </View>
      )}
      <AppText role="heading" variant="display" isCentered>
        Thank you
      </AppText>
      <AppText color="textMuted" isCentered numberOfLines={3}>
        {title}
      </AppText>
      <ToolsOverlay
        top={null}
        bottom={
          <View style={styles.actions}>
            <ToolButton icon="chevron-left" label="Back to slides" onPress={onBack} />
            <ToolButton
              icon="check"
              label="Continue"
              onPress={() => router.navigate('/end-meeting')}
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: presentColors.background,
  },
  cover: { marginBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
