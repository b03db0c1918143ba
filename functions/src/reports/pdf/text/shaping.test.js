import { expect, test } from '@jest/globals';
import fc from 'fast-check';
import { getPrimaryFont } from './fonts.js';
import { createShaper } from './shaping.js';

function describeGlyphs({ glyphs, positions }) {
  return glyphs.map(({ id }, index) => ({ id, ...positions[index] }));
}

test.each(['regular', 'semibold'])('shapes %s ASCII as fontkit shapes the whole word', (weight) => {
  const shapeWord = createShaper();

  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (word) => {
      const [run] = shapeWord(word, new Uint8Array(word.length), weight);

      const expectedRun = getPrimaryFont(weight).layout(word, { calt: false });
      expect(describeGlyphs(run)).toEqual(describeGlyphs(expectedRun));
    }),
  );
});
