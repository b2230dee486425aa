import { type Question, type TextBox } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoxFrame, TextBoxText } from '@/components/slides/text-box-layer';
import { Icon } from '@/components/ui/icon';
import {
  presentColors,
  questionBackdrop,
  SLIDE_ASPECT_RATIO,
  THUMBNAIL_PROMPT_SIZE,
} from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/use-theme';

import { QUESTION_KINDS } from './question-kinds';

const PROMPT_BOX: TextBox = {
  template: '',
  x: 0.08,
  y: 0.34,
  width: 0.84,
  height: 0.54,
  fontSize: THUMBNAIL_PROMPT_SIZE,
  color: presentColors.text,
  alignment: 'left',
  isBold: true,
};

/** A miniature of a question slide. It covers its parent, a 16:9 frame. */
export function QuestionThumbnail({ question }: { question: Question }) {
  const [width, setWidth] = useState(0);
  const pageSize = { width, height: width / SLIDE_ASPECT_RATIO };
  const margin = width * PROMPT_BOX.x;
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: questionBackdrop[0] }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <ColorSchemeContext value="dark">
          <View style={{ margin }}>
            <Icon name={QUESTION_KINDS[question.kind].icon} size={width * 0.1} color="accent" />
          </View>
          <View style={getBoxFrame(PROMPT_BOX, pageSize)}>
            <TextBoxText box={PROMPT_BOX} text={question.prompt} pageSize={pageSize} />
          </View>
        </ColorSchemeContext>
      )}
    </View>
  );
}
