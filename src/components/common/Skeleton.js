import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import { ListCard } from './Card.js';

export function Skeleton({ width = '100%', height = 16, radius = radii.pill, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** The placeholder for a list of thumbnail rows. */
export function SkeletonRows({ rowCount = 4 }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={56} height={56} radius={radii.control} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={12} />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
