import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card.js';
import { Skeleton } from '../../../components/common/Skeleton.js';
import { radii, sizes, spacing } from '../../../theme/index.js';
import { COVER_ASPECT_RATIO } from './PropertyCard.js';

const FILTER_WIDTHS = ['17%', '24%', '24%', '28%'];

function CardSkeleton() {
  return (
    <Card isPadded={false}>
      <Skeleton height="auto" radius={0} style={styles.cover} />
      <View style={styles.lines}>
        <View style={styles.row}>
          <Skeleton width="38%" height={20} />
          <Skeleton width="34%" height={14} />
        </View>
        <Skeleton width="60%" height={14} />
        <Skeleton width="42%" height={12} />
      </View>
    </Card>
  );
}

export function PropertiesSkeleton() {
  return (
    <View style={styles.content}>
      <Skeleton height={sizes.control} radius={radii.control} />
      <View style={styles.row}>
        {FILTER_WIDTHS.map((width, index) => (
          <Skeleton key={index} width={width} height={sizes.touchTarget} />
        ))}
      </View>
      <CardSkeleton />
      <CardSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  lines: { gap: spacing.md, padding: spacing.lg },
});
