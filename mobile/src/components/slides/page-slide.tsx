import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { useMediaUri } from '@/hooks/use-media';
import { useIsConnected } from '@/hooks/use-workspace';

import type { PlayableSlide } from './playable-slide';

export function PageSlide({ slide: { title, page, content } }: { slide: PlayableSlide }) {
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xl, pointerEvents: 'none' },
});
