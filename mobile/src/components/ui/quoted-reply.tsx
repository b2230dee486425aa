import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Card } from './card';
import { ROW_PADDING } from './row-content';

/** Another service's own words, under a `caption` that names the service. */
export function QuotedReply({ caption, text }: { caption: string; text: string }) {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <AppText variant="label" selectable>
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: ROW_PADDING } });
