import { type DraftSlide, LIMITS, type Question } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigate-back';
import { UnsavedChangesGuard } from '@/components/navigation/unsaved-changes-guard';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/questions/number-answer';
import { QUESTION_KINDS } from '@/components/questions/question-kinds';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StackScreen } from '@/components/ui/stack-screen';
import { spacing } from '@/constants/theme';
import { useDraftEditor } from '@/hooks/use-draft-editor';
import { useServices } from '@/hooks/use-services';
import { getDecimalSeparator } from '@/lib/decimal-separator';
import { insertSlide } from '@/lib/editor/draft-content';
import {
  createQuestionFormSchema,
  createQuestionFormValues,
  type QuestionFormValues,
} from '@/lib/editor/question-form';

const KIND_OPTIONS = (['choice', 'rating', 'number', 'text'] as const).map((value) => ({
  value,
  label: QUESTION_KINDS[value].label,
}));

/** Edits the question with the id `slideId`, or adds one after `afterSlideId` or at the end. */
export function QuestionScreen() {
  const params = useLocalSearchParams<{ slideId?: string; afterSlideId?: string }>();
  const { ids } = useServices();
  const editor = useDraftEditor();
  // Read once, so that the screen keeps its wording while it leaves.
  const [{ slides }] = useState(editor.store.getState().content);
  const slide = slides
    .filter((other) => other.question !== undefined)
    .find(({ id }) => id === params.slideId);
  const precedingCount = slides.findIndex(({ id }) => id === params.afterSlideId) + 1;
  const index = slide ? slides.indexOf(slide) : precedingCount || slides.length;
  const [slideId] = useState(() => slide?.id ?? ids.createId());

  const separator = getDecimalSeparator();
  const otherSlides = slides.filter((other) => other !== slide);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createQuestionFormSchema(otherSlides, separator)),
    defaultValues: createQuestionFormValues(slide?.question, separator),
  });
  const kind = useController({ control, name: 'kind' }).field;
  const [saveError, setSaveError] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);

  // The guard must be off before the screen is removed.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  function saveQuestion(question: Question): void {
    const savedSlide: DraftSlide = { id: slideId, title: null, notes: null, ...slide, question };
    const error = editor.editIfValid((content) => insertSlide(content, savedSlide, index));
    setSaveError(error);
    setIsSaved(!error);
  }

  return (
    <StackScreen
      title={slide ? 'Edit question' : 'New question'}
      subtitle={`Slide ${index + 1}`}
      onBack={navigateBack}
      primaryAction={{
        label: slide ? 'Save question' : 'Add question',
        icon: 'check',
        onPress: () => void handleSubmit(saveQuestion)(),
      }}
    >
      <ScreenScrollView>
        {saveError && <Notice tone="danger" message={saveError} />}
        <SegmentedControl
          label="Kind of answer"
          options={KIND_OPTIONS}
          value={kind.value}
          onChange={kind.onChange}
        />
        <FormTextField
          control={control}
          name="prompt"
          label="Question"
          placeholder="What your client is asked"
          maxLength={LIMITS.titleLength}
        />
        {kind.value === 'choice' && (
          <FormTextField
            control={control}
            name="options"
            label="Options"
            placeholder={'Lower bills\nLower emissions'}
            hint={`One on each line, up to ${LIMITS.optionCount}.`}
            multiline
          />
        )}
        {kind.value === 'number' && <NumberFields control={control} />}
        <FormTextField
          control={control}
          name="answerName"
          label="Answer name"
          placeholder="Main goal"
          hint="Names the answer in the meeting summary. The slide doesn’t show it."
          maxLength={LIMITS.answerNameLength}
        />
      </ScreenScrollView>
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty && !isSaved}
        message="Your changes to this question will be lost."
      />
    </StackScreen>
  );
}

function NumberFields({ control }: { control: Control<QuestionFormValues, unknown, Question> }) {
  const boundProps = {
    control,
    placeholder: 'No limit',
    keyboardType: SIGNED_NUMBER_KEYBOARD,
  } as const;
  return (
    <>
      <FormTextField
        control={control}
        name="unit"
        label="Unit"
        placeholder="Optional, like £ or kWh"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.unitLength}
      />
      <View style={styles.range}>
        <View style={styles.bound}>
          <FormTextField name="minimum" label="Lowest" {...boundProps} />
        </View>
        <View style={styles.bound}>
          <FormTextField name="maximum" label="Highest" {...boundProps} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.md },
  bound: { flex: 1 },
});
