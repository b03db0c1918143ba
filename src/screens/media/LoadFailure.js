import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { colors } from '../../theme/index.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

/** Covers a viewer whose file failed to load. */
export function LoadFailure({ title, error, onRetry, isDark = false }) {
  return (
    <EmptyState
      icon="image-off-outline"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
      isDark={isDark}
      style={[styles.cover, { backgroundColor: isDark ? colors.callBackground : colors.page }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
});
