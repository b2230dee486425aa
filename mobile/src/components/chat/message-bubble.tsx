import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getCornerStyle, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import { splitLinks } from '@/lib/chat/split-links';
import { showErrorToast } from '@/store/show-error-toast';

const VARIANTS = {
  received: { fill: 'surface', color: 'text', linkColor: 'accent' },
  own: { fill: 'accent', color: 'onAccent', linkColor: 'onAccent' },
  failed: { fill: 'dangerTint', color: 'text', linkColor: 'text' },
} as const;

export function MessageBubble({ text, variant }: { text: string; variant: keyof typeof VARIANTS }) {
  const { colors } = useTheme();
  const { urlOpener } = useServices();
  const { fill, color, linkColor } = VARIANTS[variant];
  return (
    <View style={[styles.bubble, { backgroundColor: colors[fill] }]}>
      <AppText selectable color={color}>
        {splitLinks(text).map((part, index) =>
          part.isLink ? (
            <AppText
              key={index}
              role="link"
              color={linkColor}
              onPress={() => urlOpener.openUrl(part.text).catch(showErrorToast)}
              style={styles.link}
            >
              {part.text}
            </AppText>
          ) : (
            part.text
          ),
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...getCornerStyle('card'),
    maxWidth: '82%',
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  link: { textDecorationLine: 'underline' },
});
