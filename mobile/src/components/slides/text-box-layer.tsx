import { fillTemplate, layOutText, TEXT_BOX_LINE_HEIGHT, type TextBox } from '@deckroam/domain';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fitSize, type Size } from '@/lib/slides/geometry';

/** Fills its parent, which has the box's size. `pageSize` is the page's size on screen. */
export function TextBoxText({
  box,
  text,
  pageSize,
}: {
  box: TextBox;
  text: string;
  pageSize: Size;
}) {
  const layout = layOutText(text, box, pageSize.width / pageSize.height);
  const fontSize = layout.fontSize * pageSize.width;
  return (
    <View style={styles.box}>
      <Text
        // The text is part of the slide's artwork, and grows with it.
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize * TEXT_BOX_LINE_HEIGHT,
          color: box.color,
          textAlign: box.alignment,
          fontWeight: box.isBold ? '700' : '400',
        }}
      >
        {layout.lines.join('\n')}
      </Text>
    </View>
  );
}

export function getBoxFrame({ x, y, width, height }: TextBox, pageSize: Size) {
  return {
    position: 'absolute',
    left: x * pageSize.width,
    top: y * pageSize.height,
    width: width * pageSize.width,
    height: height * pageSize.height,
  } as const;
}

interface TextBoxLayerProps {
  textBoxes: TextBox[];
  /** Only its shape matters. */
  page: Size;
  personalValues: Record<string, string>;
}

/** Covers its parent, in which the page's image is centred and contained. */
export function TextBoxLayer({ textBoxes, page, personalValues }: TextBoxLayerProps) {
  const [frame, setFrame] = useState<Size>();
  const pageSize = frame && frame.width * frame.height > 0 ? fitSize(page, frame) : undefined;
  return (
    <View style={styles.layer} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      {pageSize && (
        <View style={pageSize}>
          {textBoxes.map((box, index) => {
            const text = fillTemplate(box.template, personalValues);
            return text === '' ? null : (
              <View key={index} style={getBoxFrame(box, pageSize)}>
                <TextBoxText box={box} text={text} pageSize={pageSize} />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  box: { flex: 1, justifyContent: 'center' },
});
