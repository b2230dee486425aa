import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ROW_PADDING } from '@/components/ui/row-content';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { TintedTile } from '@/components/ui/tinted-tile';
import { getCornerStyle, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function SetupSteps({ callbackUrl }: { callbackUrl: string }) {
  const { colors } = useTheme();
  const steps = [
    {
      title: 'Create an External Client App',
      detail: 'In Setup, open External Client App Manager and choose New External Client App.',
    },
    { title: 'Enable OAuth', detail: 'Enter this callback URL:', url: callbackUrl },
    {
      title: 'Add two OAuth scopes',
      detail: 'Choose “api” and “refresh_token”. Leave PKCE and refresh token rotation on.',
    },
    {
      title: 'Copy the key and secret',
      detail: 'They’re under Settings, OAuth Settings. A new app can take a few minutes to work.',
    },
  ];

  return (
    <>
      <SectionHeader title="In Salesforce" />
      <RowGroup>
        {steps.map(({ title, detail, url }, index) => (
          <View key={title} style={styles.step}>
            <TintedTile tone="accent">
              <AppText variant="labelStrong" color="accent">
                {index + 1}
              </AppText>
            </TintedTile>
            <View style={styles.text}>
              <AppText>{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {detail}
              </AppText>
              {url ? (
                <View style={[styles.url, { backgroundColor: colors.background }]}>
                  <AppText selectable variant="captionStrong">
                    {url}
                  </AppText>
                </View>
              ) : null}
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md, padding: ROW_PADDING },
  text: { flex: 1 },
  url: { ...getCornerStyle('tile'), marginTop: spacing.sm, padding: spacing.md },
});
