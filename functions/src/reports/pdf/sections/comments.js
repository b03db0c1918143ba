import {
  COMMENT_CATEGORIES,
  COMMENT_CATEGORY_LABELS,
  SENTIMENT_LABELS,
} from '../../../../domain/notes.js';
import { countSentiments } from '../../../../domain/reports.js';
import { formatCount } from '../../../../domain/text.js';
import { formatVideoOffset } from '../../../../domain/time.js';
import { createIcon } from '../graphics.js';
import { colors, CONTENT_WIDTH, textStyles } from '../theme.js';
import { createEmptyNotice, createHeading, createTableRow } from './common.js';

const SENTIMENT_X = 80;
const TEXT_X = 166;
const TEXT_WIDTH = CONTENT_WIDTH - TEXT_X - 52;
const SENTIMENT_COLORS = {
  positive: colors.success,
  neutral: colors.secondary,
  concern: colors.warning,
};

function createCommentRow({ createText }, comment, isFirstOfCategory) {
  const color = SENTIMENT_COLORS[comment.sentiment];
  const categoryLabel = isFirstOfCategory ? COMMENT_CATEGORY_LABELS[comment.category] : '';
  const cells = [
    createText(categoryLabel, textStyles.strong),
    createIcon(comment.sentiment, { x: SENTIMENT_X, y: 0.5, size: 15, color }),
    createText(
      SENTIMENT_LABELS[comment.sentiment],
      { ...textStyles.body, color },
      { x: SENTIMENT_X + 20 },
    ),
    createText(comment.text, textStyles.body, { x: TEXT_X, maxWidth: TEXT_WIDTH }),
    createText(formatVideoOffset(comment.videoOffsetSec), textStyles.secondary, {
      x: CONTENT_WIDTH,
      align: 'right',
    }),
  ];
  const ruleX = isFirstOfCategory ? 0 : SENTIMENT_X;
  return createTableRow(cells, { x: ruleX, width: CONTENT_WIDTH - ruleX });
}

/** One row for each comment, grouped by category. `title` heads any further page. */
export function createCommentRows(typesetter, comments, title) {
  const sectionHeading = createHeading(typesetter, title, { detail: 'continued' });
  return COMMENT_CATEGORIES.flatMap((category) => {
    const categoryHeading = createHeading(typesetter, title, {
      detail: `${COMMENT_CATEGORY_LABELS[category]}, continued`,
    });
    return comments
      .filter((comment) => comment.category === category)
      .map((comment, index) => ({
        ...createCommentRow(typesetter, comment, index === 0),
        continuationHeading: index === 0 ? sectionHeading : categoryHeading,
      }));
  });
}

export function createCommentsSection(typesetter, { comments }) {
  const title = 'Comments by category';
  if (comments.length === 0) {
    return [
      createHeading(typesetter, title),
      createEmptyNotice(typesetter, 'No comments were added during this viewing.'),
    ];
  }
  const { positives, concerns } = countSentiments(comments);
  const heading = createHeading(typesetter, title, {
    detail: `${formatCount(positives, 'positive')} · ${formatCount(concerns, 'concern')}`,
    aside: 'Video time',
  });
  return [heading, ...createCommentRows(typesetter, comments, title)];
}
