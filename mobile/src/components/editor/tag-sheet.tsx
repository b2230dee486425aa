import { LIMITS } from '@deckroam/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-text-field';
import type { ModalProps } from '@/components/ui/modal-frame';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { usePresentations } from '@/hooks/use-catalogue';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { addTag, suggestTags, tagSchema } from '@/lib/editor/draft-content';

const MAX_SUGGESTION_COUNT = 12;

const formSchema = z.object({ tag: tagSchema });

export function TagSheet({ isVisible, onClose }: ModalProps) {
  const editor = useDraftEditor();
  const tags = useDraftEditorState((state) => state.content.tags);
  const usedTags = usePresentations().flatMap((presentation) => presentation.tags);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { tag: '' } });
  const query = useWatch({ control: form.control, name: 'tag' });
  const suggestions = suggestTags(usedTags, tags, query).slice(0, MAX_SUGGESTION_COUNT);

  function chooseTag(tag: string) {
    editor.edit((content) => addTag(content, tag));
    form.reset();
    onClose();
  }
  const submitTag = () => void form.handleSubmit(({ tag }) => chooseTag(tag))();

  return (
    <Sheet title="Add a tag" isVisible={isVisible} onClose={onClose}>
      {tags.length >= LIMITS.tagCount ? (
        <Notice
          message={`A presentation can have ${LIMITS.tagCount} tags. Remove one to add another.`}
        />
      ) : (
        <>
          <FormTextField
            control={form.control}
            name="tag"
            label="Tag"
            hint="Your team can filter presentations by tag."
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submitTag}
          />
          {suggestions.length > 0 && (
            <ChipRow>
              {suggestions.map((tag) => (
                <Chip key={tag} label={tag} icon="plus" onPress={() => chooseTag(tag)} />
              ))}
            </ChipRow>
          )}
          <Button label="Add" onPress={submitTag} />
        </>
      )}
    </Sheet>
  );
}
