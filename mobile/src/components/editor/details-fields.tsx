import { LIMITS } from '@deckroam/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/constants/theme';
import { useDraftEditor, useDraftEditorState } from '@/hooks/use-draft-editor';
import { removeTag, setTitle } from '@/lib/editor/draft-content';
import { formatCount, formatDate } from '@/lib/format';

import { ExpirySheet } from './expiry-sheet';
import { TagSheet } from './tag-sheet';

export function DetailsFields() {
  const editor = useDraftEditor();
  const { title, tags, personalFields, expiresAt } = useDraftEditorState((state) => state.content);
  const [isAddingTag, setIsAddingTag] = useState(false);
  const [isChoosingExpiry, setIsChoosingExpiry] = useState(false);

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
      <RowGroup>
        <Row
          title="Personalisation"
          value={personalFields.length > 0 ? formatCount(personalFields.length, 'field') : 'None'}
          hasChevron
          onPress={() => router.navigate(`/presentations/${editor.presentationId}/edit/fields`)}
        />
        <Row
          title="Expiry date"
          value={expiresAt === null ? 'Never' : formatDate(expiresAt)}
          hasChevron
          onPress={() => setIsChoosingExpiry(true)}
        />
      </RowGroup>
      <ExpirySheet isVisible={isChoosingExpiry} onClose={() => setIsChoosingExpiry(false)} />
      <TagSheet isVisible={isAddingTag} onClose={() => setIsAddingTag(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
