import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { IconCircle } from '../../components/common/IconCircle.js';
import { colors, spacing } from '../../theme/index.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

/** A message that fits the low height of the panel, where the kit's EmptyState would not. */
export function PanelMessage({ icon, title, message, onRetry }) {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.row}>
        <IconCircle name={icon} size={44} />
        <View style={styles.text}>
          <AppText weight="semibold" color={colors.heading}>
            {title}
          </AppText>
          <AppText variant="label" color={colors.secondary}>
            {message}
          </AppText>
        </View>
        {onRetry && <Button label="Retry" variant="tint" isCompact onPress={onRetry} />}
      </View>
    </ScrollView>
  );
}

/** Shows the loading, offline or error state of `query`, or else `children(data)`. */
export function PanelQueryState({ query: { status, data, error, refresh }, children }) {
  if (status === 'loading') {
    return (
      <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.container} />
    );
  }
  if (status === 'offline') {
    return (
      <PanelMessage
        icon="cloud-off-outline"
        title="You’re offline"
        message="This will load when you reconnect."
      />
    );
  }
  if (status === 'error') {
    return (
      <PanelMessage
        icon="alert-circle-outline"
        title="We couldn’t load this"
        message={getErrorMessage(error)}
        onRetry={refresh}
      />
    );
  }
  return children(data);
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
