import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { spacing } from '@/constants/theme';

import { AnswerOption } from './answer-option';
import type { Answer } from './use-answer';

interface ChoiceAnswerProps {
  prompt: string;
  options: string[];
  answer: Answer;
}

export function ChoiceAnswer({ prompt, options, answer }: ChoiceAnswerProps) {
  return (
    <View role="radiogroup" aria-label={prompt} style={styles.options}>
      {options.map((option) => {
        const isChecked = option === answer.value;
        return (
          <AnswerOption
            key={option}
            answer={answer}
            value={option}
            label={option}
            style={styles.option}
          >
            <Icon
              name={isChecked ? 'check-circle' : 'circle'}
              color={isChecked ? 'onAccent' : 'textMuted'}
            />
            <AppText variant="bodyStrong" color={isChecked ? 'onAccent' : 'text'}>
              {option}
            </AppText>
          </AnswerOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
});
