import {
  describeNumberAnswer,
  formatNumberAnswer,
  NUMBER_ERROR_DELAY_MS,
  type NumberQuestion,
  readNumberAnswer,
} from '@deckroam/domain';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';
import { getDecimalSeparator } from '@/lib/decimal-separator';

import { AnswerField } from './answer-field';
import { type Answer, useTypedText } from './use-answer';

/** The decimal pad of iOS has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberAnswer({ question, answer }: { question: NumberQuestion; answer: Answer }) {
  const separator = getDecimalSeparator();
  const { text, changeText } = useTypedText(answer, (value) =>
    formatNumberAnswer(value, separator),
  );
  const { error } = readNumberAnswer(question, text, separator);

  const [settledText, setSettledText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), NUMBER_ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <AnswerField
      label={question.prompt}
      unit={question.unit}
      hint={describeNumberAnswer(question, answer.value, separator)}
      error={text === settledText ? error : undefined}
      keyboardType={(question.minimum ?? -1) < 0 ? SIGNED_NUMBER_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      readOnly={!answer.isActive}
      value={text}
      onChangeText={(nextText) =>
        changeText(nextText, readNumberAnswer(question, nextText, separator).value)
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.display.fontSize, fontWeight: typography.display.fontWeight },
});
