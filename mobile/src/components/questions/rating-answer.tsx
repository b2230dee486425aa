import { MAXIMUM_RATING } from '@deckroam/domain';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';

import { AnswerOption } from './answer-option';
import type { Answer } from './use-answer';

const RATINGS = Array.from({ length: MAXIMUM_RATING }, (_, index) => String(index + 1));

export function RatingAnswer({ prompt, answer }: { prompt: string; answer: Answer }) {
  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={prompt} style={styles.row}>
        {RATINGS.map((rating) => (
          <AnswerOption
            key={rating}
            answer={answer}
            value={rating}
            label={`${rating} out of ${MAXIMUM_RATING}`}
            style={styles.option}
          >
            <AppText
              variant="title"
              color={rating === answer.value ? 'onAccent' : 'text'}
              isTabular
            >
              {rating}
            </AppText>
          </AnswerOption>
        ))}
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textMuted">
          Lowest
        </AppText>
        <AppText variant="caption" color="textMuted">
          Highest
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  option: { flex: 1, justifyContent: 'center', paddingVertical: spacing.lg },
});
