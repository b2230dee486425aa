import type { ManifestSlide } from '@deckroam/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@/hooks/use-workspace';

export function PageSlide({ slide }: { slide: ManifestSlide }) {
  const { directory } = useWorkspace().downloads;
  return (
    <View style={styles.frame}>
      <Image
        source={{ uri: directory.getUri(slide.page.image) }}
        accessibilityLabel={slide.title}
        contentFit="contain"
        // The full resolution stays sharp after the phone is turned.
        allowDownscaling={false}
        cachePolicy="none"
        loading="eager"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, pointerEvents: 'none' } });
