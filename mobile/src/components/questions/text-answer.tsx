import { LIMITS } from '@deckroam/domain';
import { StyleSheet } from 'react-native';

import { AnswerField } from './answer-field';
import { type Answer, useTypedText } from './use-answer';

export function TextAnswer({ prompt, answer }: { prompt: string; answer: Answer }) {
  const { text, changeText } = useTypedText(answer, (value) => value);
  return (
    <AnswerField
      label={prompt}
      placeholder="Type your answer"
      multiline
      maxLength={LIMITS.captureValueLength}
      readOnly={!answer.isActive}
      value={text}
      onChangeText={(nextText) => changeText(nextText, nextText.trim())}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { height: 132, textAlignVertical: 'top' } });
