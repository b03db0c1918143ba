import { MAX_RATING } from '../../../../domain/notes.js';
import { formatRent } from '../../../../domain/rent.js';
import { formatCount } from '../../../../domain/text.js';
import { createIcon } from '../graphics.js';
import { translateElements } from '../paginate.js';
import { isolateText } from '../text/bidi.js';
import { colors, CONTENT_WIDTH, textStyles } from '../theme.js';
import { createNotice, createPanel, createPicture, createRule } from './common.js';

const PHOTO_WIDTH = 300;
const SIDEBAR_X = PHOTO_WIDTH + 16;
const SIDEBAR_WIDTH = CONTENT_WIDTH - SIDEBAR_X;
const FACT_LABEL_WIDTH = 66;
const STAR_SIZE = 19;

function formatDate(time, timeZone) {
  return new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone }).format(time);
}

function createTitleBlock({ createText }, { property, tenantName, viewedAt, timeZone }) {
  const maxWidth = CONTENT_WIDTH;
  const title = createText(property.title, textStyles.title, { maxWidth, maxLineCount: 6 });
  const subtitleParts = [
    property.addressText && isolateText(property.addressText),
    `Viewed by ${isolateText(tenantName)} on ${formatDate(viewedAt, timeZone)}`,
  ];
  const subtitle = createText(subtitleParts.filter(Boolean).join(' · '), textStyles.secondary, {
    y: title.height + 1,
    maxWidth,
  });
  return { height: subtitle.y + subtitle.height, elements: [title, subtitle] };
}

function createScore({ createText }, rating) {
  if (rating === null) return [createText('Not rated', textStyles.heading, { x: 13, y: 16 })];
  const figure = createText(String(rating), textStyles.figure, { x: 13, y: 10 });
  const scale = createText(`/${MAX_RATING}`, textStyles.secondary, {
    x: 13 + figure.width,
    y: 23.5,
  });
  return [figure, scale];
}

function createRatingCard(typesetter, content) {
  const { rating, avgRating, ratingCount, generatedAt, timeZone } = content;
  const stars = Array.from({ length: MAX_RATING }, (_, index) =>
    createIcon('star', {
      x: SIDEBAR_WIDTH - 11 - (MAX_RATING - index) * STAR_SIZE,
      y: 17,
      size: STAR_SIZE - 1,
      color: rating === null ? colors.secondary : colors.warning,
      isFilled: index < (rating ?? 0),
    }),
  );
  const elements = [...createScore(typesetter, rating), ...stars];
  let height = 52;

  const hasOtherRatings = ratingCount > (rating === null ? 0 : 1);
  if (hasOtherRatings) {
    const average = `Average ${avgRating.toFixed(1)} from ${formatCount(ratingCount, 'viewing')}`;
    const date = `As of ${formatDate(generatedAt, timeZone)}`;
    const averageStyle = { ...textStyles.caption, color: colors.body };
    elements.push(typesetter.createText(average, averageStyle, { x: 13, y: 44 }));
    elements.push(typesetter.createText(date, textStyles.caption, { x: 13, y: 57 }));
    height = 81;
  }
  const panel = createPanel({ x: 0, y: 0, width: SIDEBAR_WIDTH, height }, colors.tint);
  return { height, elements: [panel, ...elements] };
}

function createFactList({ createText }, { property, hostName }) {
  const facts = [
    ['Rent', formatRent(property)],
    ['Bedrooms', property.bedrooms === 0 ? 'Studio' : String(property.bedrooms)],
    ['Bathrooms', String(property.bathrooms)],
    ['Landlord', hostName],
  ];
  const elements = [];
  let height = 0;

  for (const [label, value] of facts) {
    if (height > 0) elements.push(createRule(height, { width: SIDEBAR_WIDTH }));
    const y = height + 6;
    const valueText = createText(value, textStyles.strong, {
      x: SIDEBAR_WIDTH,
      y,
      align: 'right',
      maxWidth: SIDEBAR_WIDTH - FACT_LABEL_WIDTH,
      maxLineCount: 6,
    });
    elements.push(createText(label, textStyles.secondary, { y }), valueText);
    height = y + valueText.height + 6;
  }
  return { height, elements };
}

function createSummaryBlock(typesetter, content) {
  const ratingCard = createRatingCard(typesetter, content);
  const factList = createFactList(typesetter, content);
  const factsY = ratingCard.height + 4;
  const height = factsY + factList.height - 4;
  const cover = { image: content.images.get(content.property.coverKey), missingText: 'No photo' };
  return {
    spaceBefore: 16,
    height,
    elements: [
      ...createPicture(typesetter, cover, { x: 0, y: 0, width: PHOTO_WIDTH, height }),
      ...translateElements(ratingCard.elements, SIDEBAR_X, 0),
      ...translateElements(factList.elements, SIDEBAR_X, factsY),
    ],
  };
}

/** The title, the first photo, the rating with its note, and the property's facts. */
export function createOverviewSection(typesetter, content) {
  const blocks = [createTitleBlock(typesetter, content), createSummaryBlock(typesetter, content)];
  if (!content.ratingNote) return blocks;
  const note = { title: 'Overall impression', text: content.ratingNote, fillColor: colors.tint };
  return [...blocks, { ...createNotice(typesetter, note), spaceBefore: 14 }];
}
