import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { palettes, tones } from '../theme';

extend([a11yPlugin]);

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = ['text', 'textMuted', 'accent', 'success', 'warning', 'danger'];

/** Composites a translucent `overlay` on an opaque `backdrop`, in sRGB. */
function blendColors(overlay, backdrop) {
  const top = colord(overlay).toRgb();
  const bottom = colord(backdrop).toRgb();
  const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
  return { r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') };
}

function expectReadable(color, background) {
  expect(colord(color).contrast(background)).toBeGreaterThanOrEqual(MIN_CONTRAST);
}

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  describe.each(['background', 'surface', 'surfaceStrong', 'elevated'])('on %s', (background) => {
    test.each(TEXT_TOKENS)('%s reaches 4.5:1', (token) => {
      expectReadable(colors[token], colors[background]);
    });
  });

  describe.each(['background', 'surface', 'elevated'])('on a tint over %s', (background) => {
    test.each(Object.values(tones))('$color reaches 4.5:1', ({ color, tint }) => {
      expectReadable(colors[color], blendColors(colors[tint], colors[background]));
    });
  });

  describe.each(['black', 'white'])('on frost over %s content', (contentName) => {
    const content = { black: '#000000', white: '#FFFFFF' }[contentName];

    test.each(TEXT_TOKENS)('%s reaches 4.5:1', (token) => {
      expectReadable(colors[token], blendColors(colors.frost, content));
    });
  });

  test.each(['accent', 'danger'])('onAccent reaches 4.5:1 on a %s fill', (fill) => {
    expectReadable(colors.onAccent, colors[fill]);
  });
});
