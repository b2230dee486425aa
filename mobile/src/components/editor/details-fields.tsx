import { LIMITS } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { removeTag, setTitle } from '@/lib/editor/draft-content';

import { TagSheet } from './tag-sheet';

export function DetailsFields() {
  const editor = useDraftEditor();
  const { title, tags } = useDraftEditorState((state) => state.content);
  const [isAddingTag, setIsAddingTag] = useState(false);

  return (
    <View style={styles.fields}>
      <TextField
        label="Title"
        placeholder="What your team and clients will see"
        value={title}
        maxLength={LIMITS.titleLength}
        enterKeyHint="done"
        onChangeText={(text) => editor.edit((content) => setTitle(content, text))}
      />
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            icon="x"
            isSelected
            onPress={() => editor.edit((content) => removeTag(content, tag))}
          />
        ))}
        <Chip label="Add tag" icon="tag" onPress={() => setIsAddingTag(true)} />
      </View>
      <TagSheet isVisible={isAddingTag} onClose={() => setIsAddingTag(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
