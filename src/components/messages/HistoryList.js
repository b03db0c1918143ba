import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import { Button } from '../common/Button.js';

// A reader who has scrolled back keeps their position when a record arrives.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function OlderRecordsStatus({ history: { olderStatus, loadOlder } }) {
  if (olderStatus === 'loading') {
    return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
  }
  if (olderStatus === 'error') {
    return (
      <Button
        label="Couldn’t load earlier ones. Retry"
        icon="refresh"
        variant="text"
        isCompact
        onPress={loadOlder}
      />
    );
  }
  return null;
}

/** A conversation with its newest record at the bottom. `history` is from `useQueuedHistory`. */
export function HistoryList({ history, ...listProps }) {
  return (
    <FlatList
      inverted
      tabIndex={0}
      data={history.data}
      keyExtractor={(record) => record.id}
      onEndReached={history.loadOlder}
      onEndReachedThreshold={0.3}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      // Android's default clipping stops `selectable` text in the rows from being selected.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={<OlderRecordsStatus history={history} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  spinner: { padding: spacing.md },
});
