import { type Question, QUESTION_INSTRUCTIONS } from '@deckroam/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useSlideRuntime } from '@/components/slides/slide-runtime';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { questionBackdrop, sizes, spacing } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/use-layout-metrics';

import { ChoiceAnswer } from './choice-answer';
import { NumberAnswer } from './number-answer';
import { QUESTION_KINDS } from './question-kinds';
import { RatingAnswer } from './rating-answer';
import { TextAnswer } from './text-answer';
import { type Answer, useAnswer } from './use-answer';

function AnswerControl({ question, answer }: { question: Question; answer: Answer }) {
  const { prompt } = question;
  switch (question.kind) {
    case 'choice':
      return <ChoiceAnswer prompt={prompt} options={question.options} answer={answer} />;
    case 'rating':
      return <RatingAnswer prompt={prompt} answer={answer} />;
    case 'number':
      return <NumberAnswer question={question} answer={answer} />;
    case 'text':
      return <TextAnswer prompt={prompt} answer={answer} />;
  }
}

interface QuestionSlideProps {
  question: Question;
  index: number;
  isActive: boolean;
}

export function QuestionSlide({ question, index, isActive }: QuestionSlideProps) {
  const { slides, showSlide } = useSlideRuntime();
  const answer = useAnswer(question, isActive);
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const { sideInset, topInset, bottomInset } = useLayoutMetrics(
    isSideBySide ? sizes.maxGridWidth : sizes.maxFloatingWidth,
  );
  const { icon } = QUESTION_KINDS[question.kind];
  // The content clears the presenter's button in the top corner.
  const padding = {
    paddingHorizontal: sideInset + spacing.sm,
    paddingTop: topInset + sizes.floatingControl,
    paddingBottom: bottomInset + (isSideBySide ? 0 : sizes.floatingControl),
  };

  return (
    <LinearGradient
      colors={questionBackdrop}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.fill}
    >
      <KeyboardAwareScrollView
        enabled={isActive}
        // Leaves room for the message under a field.
        bottomOffset={sizes.floatingControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        <View style={[styles.layout, isSideBySide && styles.row]}>
          <View style={[styles.column, isSideBySide && styles.fill]}>
            <View style={styles.instruction}>
              <Icon name={icon} size={16} color="accent" />
              <AppText variant="overline" color="accent">
                {QUESTION_INSTRUCTIONS[question.kind]}
              </AppText>
            </View>
            <AppText role="heading" variant="display">
              {question.prompt}
            </AppText>
          </View>
          <View style={[styles.column, isSideBySide && styles.fill]}>
            <AnswerControl question={question} answer={answer} />
            {answer.isRefused && (
              <FieldError message="This meeting has no room for more answers." />
            )}
            <Button
              variant="plain"
              icon="arrow-right"
              label={index === slides.length - 1 ? 'Done' : 'Next'}
              onPress={() => isActive && showSlide(index + 1)}
              style={styles.next}
            />
          </View>
        </View>
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  layout: { gap: spacing.xxl },
  row: { flexDirection: 'row' },
  column: { gap: spacing.md },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  next: { alignSelf: 'flex-end' },
});
