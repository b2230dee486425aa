import type { PageManifestSlide } from '@deckroam/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useMediaUri } from '@/hooks/use-media';
import { useIsConnected } from '@/hooks/use-workspace';

import type { PlayableSlide } from './playable-slide';
import { useSlideRuntime } from './slide-runtime';
import { TextBoxLayer } from './text-box-layer';

export function PageSlide({ slide }: { slide: PlayableSlide & PageManifestSlide }) {
  const { title, page, content, textBoxes } = slide;
  const { personalValues } = useSlideRuntime();
  const imageUri = useMediaUri(content, page.image);
  const thumbnailUri = useMediaUri(content, page.thumbnail);
  const isConnected = useIsConnected();
  // A file of a damaged download can be absent.
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const uri = [imageUri, thumbnailUri].find(
    (candidate) => candidate && !failedUris.includes(candidate),
  );

  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={title}
          contentFit="contain"
          // The full resolution stays sharp after the phone is turned.
          allowDownscaling={false}
          cachePolicy="none"
          loading="eager"
          onError={() => setFailedUris((uris) => [...uris, uri])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText color="textMuted" isCentered>
          {isConnected && failedUris.length === 0 ? 'Loading…' : 'This page isn’t on your phone.'}
        </AppText>
      )}
      {uri && textBoxes && (
        <TextBoxLayer textBoxes={textBoxes} page={page} personalValues={personalValues} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'none' },
});
