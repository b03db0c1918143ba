import { PDFDocument } from 'pdf-lib';
import { drawElements } from './drawElements.js';
import { createFontSubset } from './fontSubset.js';
import { paginate, translateElements } from './paginate.js';
import { createAnswersSection } from './sections/answers.js';
import { createCommentsSection } from './sections/comments.js';
import { createLandlordSection } from './sections/landlord.js';
import { createOverviewSection } from './sections/overview.js';
import { createPageFrame } from './sections/pageFrame.js';
import { createRoomsSection } from './sections/rooms.js';
import { createTypesetter } from './text/typesetter.js';
import { CONTENT_HEIGHT, CONTENT_TOP, PAGE } from './theme.js';

const SECTION_FACTORIES = [
  createOverviewSection,
  createCommentsSection,
  createRoomsSection,
  createAnswersSection,
  createLandlordSection,
];

async function embedImages(document, bytesByKey) {
  const images = new Map();
  for (const [storageKey, bytes] of bytesByKey) {
    // pdf-lib reads from the start of the underlying ArrayBuffer, which a Buffer may share.
    images.set(storageKey, bytes && (await document.embedJpg(new Uint8Array(bytes))));
  }
  return images;
}

function layOutPages(content) {
  const typesetter = createTypesetter();
  const blocks = SECTION_FACTORIES.flatMap((createSection) => createSection(typesetter, content));
  return paginate(blocks, CONTENT_HEIGHT).map((elements, pageIndex, pages) => [
    ...createPageFrame(typesetter, {
      title: content.property.title,
      pageNumber: pageIndex + 1,
      pageCount: pages.length,
    }),
    ...translateElements(elements, PAGE.margin, CONTENT_TOP),
  ]);
}

function drawPages(document, pages) {
  const fontSubsets = new Map();
  function getFontSubset(font) {
    if (!fontSubsets.has(font)) fontSubsets.set(font, createFontSubset(document.context, font));
    return fontSubsets.get(font);
  }

  for (const elements of pages) {
    drawElements(document.addPage([PAGE.width, PAGE.height]), elements, getFontSubset);
  }
  for (const subset of fontSubsets.values()) subset.embedFont();
}

/**
 * Renders one tenant's report.
 * @param {import('../loadReportContent.js').ReportContent} content
 * @param {Map<string, Uint8Array|null>} imageBytes From `loadReportImages`. An image that is absent
 *   or null prints as a placeholder.
 * @returns {Promise<Uint8Array>}
 */
export async function renderReport(content, imageBytes) {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`Viewing report: ${content.property.title}`, { showInWindowTitleBar: true });
  document.setCreator('Porchlight');
  document.setLanguage('en-GB');
  document.setCreationDate(new Date(content.generatedAt));

  const images = await embedImages(document, imageBytes);
  drawPages(document, layOutPages({ ...content, images }));
  return document.save({ objectsPerTick: Infinity });
}
