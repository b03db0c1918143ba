import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/index.js';
import { Skeleton, SkeletonRows } from '../common/Skeleton.js';

/** The placeholder for a hero or cover photo, a heading and some rows. */
export function ViewingsSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={220} radius={radii.card} />
      <Skeleton width="45%" height={20} />
      <SkeletonRows rowCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
