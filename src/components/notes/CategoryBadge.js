import { View } from 'react-native';
import { COMMENT_CATEGORY_LABELS, SENTIMENT_LABELS } from '../../../functions/domain/notes.js';
import { Badge } from '../common/Badge.js';
import { SENTIMENT_STYLES } from './sentiments.js';

/** A comment's category, in the colour and with the icon of its sentiment. */
export function CategoryBadge({ comment: { category, sentiment } }) {
  const label = COMMENT_CATEGORY_LABELS[category];

  return (
    <View accessible role="img" aria-label={`${SENTIMENT_LABELS[sentiment]}: ${label}`}>
      <Badge label={label} {...SENTIMENT_STYLES[sentiment]} />
    </View>
  );
}
