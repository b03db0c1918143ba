import { PDFString } from 'pdf-lib';

/** PDF glyph space has 1000 units to the em. */
const PDF_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;
const CMAP_SECTION_MAX_SIZE = 100;
/** The text of a glyph that stands for no character, such as the dots of an Arabic letter. */
const ZERO_WIDTH_SPACE = '\u200B';

function toHexCode(number) {
  return number.toString(16).padStart(4, '0');
}

function createUnicodeCmap(glyphs) {
  const mappings = glyphs.map((glyph, code) => {
    const text = String.fromCodePoint(...glyph.codePoints) || ZERO_WIDTH_SPACE;
    return `<${toHexCode(code)}> <${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;
  });
  const sections = [];
  while (mappings.length > 0) {
    const section = mappings.splice(0, CMAP_SECTION_MAX_SIZE);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * The glyphs of one fontkit font that a document uses. pdf-lib's own font embedding discards glyph
 * positions, which misplaces Arabic, Devanagari and Thai marks.
 * @param {import('pdf-lib').PDFContext} pdfContext
 */
export function createFontSubset(pdfContext, font) {
  const reference = pdfContext.nextRef();
  const unitScale = PDF_UNITS_PER_EM / font.unitsPerEm;
  // fontkit has one glyph object for each pair of outline and text, so copied text stays exact
  // when several characters share an outline. Code 0 is reserved for the missing glyph.
  const codesByGlyph = new Map([[font.getGlyph(0), 0]]);

  /** Returns the glyph's character code as a PDF hex string, and adds it to the subset. */
  function encodeGlyph(glyph) {
    if (!codesByGlyph.has(glyph)) codesByGlyph.set(glyph, codesByGlyph.size);
    return `<${toHexCode(codesByGlyph.get(glyph))}>`;
  }

  function registerStream(contents) {
    return pdfContext.register(pdfContext.flateStream(contents));
  }

  /** Writes the font's objects. Call it after the last `encodeGlyph`. */
  function embedFont() {
    const glyphs = [...codesByGlyph.keys()];
    const subset = font.createSubset();
    const glyphIds = Uint16Array.from(glyphs, (glyph) => subset.includeGlyph(glyph.id));
    const fontName = `REPORT+${font.postscriptName}`;
    const { minX, minY, maxX, maxY } = font.bbox;

    const descriptor = pdfContext.obj({
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map((value) => value * unitScale),
      ItalicAngle: 0,
      Ascent: font.ascent * unitScale,
      Descent: font.descent * unitScale,
      CapHeight: font.capHeight * unitScale,
      StemV: 0,
      FontFile2: registerStream(subset.encode()),
    });
    const cidFont = pdfContext.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: pdfContext.register(descriptor),
      CIDToGIDMap: registerStream(Buffer.from(glyphIds.buffer).swap16()),
      W: [0, glyphs.map((glyph) => glyph.advanceWidth * unitScale)],
    });
    pdfContext.assign(
      reference,
      pdfContext.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [pdfContext.register(cidFont)],
        ToUnicode: registerStream(createUnicodeCmap(glyphs)),
      }),
    );
  }

  return { reference, unitScale, encodeGlyph, embedFont };
}
