import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { PullToRefresh } from '../../components/common/PullToRefresh.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { SearchField } from '../../components/common/SearchField.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useThreadRows } from '../../hooks/messages/useThreadRows.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useSession } from '../../hooks/useSession.js';
import { spacing } from '../../theme/index.js';
import { searchThreadRows } from '../../utils/threadList.js';
import { ThreadRow } from './ThreadRow.js';

const EMPTY_MESSAGES = {
  landlord: 'Message a tenant from a viewing or a report. Their questions arrive here too.',
  tenant: 'Ask a landlord anything from an invitation, a home or a report.',
};

function ThreadList({ rows, onRefresh, onOpen }) {
  const [searchText, setSearchText] = useState('');
  const matchingRows = searchThreadRows(rows, searchText);
  useMediaUrlPrefetch(rows.map((row) => row.member.avatarKey));

  return (
    <>
      <SearchField
        placeholder="Search people or homes"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlatList
        data={matchingRows}
        keyExtractor={(row) => row.thread.id}
        renderItem={({ item, index }) => (
          <ThreadRow
            row={item}
            isFirst={index === 0}
            isLast={index === matchingRows.length - 1}
            onOpen={onOpen}
          />
        )}
        ListEmptyComponent={
          <EmptyState icon="magnify" title="No matches" message="Try another name or home." />
        }
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export function ThreadsScreen({ navigation }) {
  const { role } = useSession();
  const query = useThreadRows();
  const openThread = useCallback(
    ({ propertyId, landlordId, tenantId }) =>
      navigation.navigate('Thread', { propertyId, landlordId, tenantId }),
    [navigation],
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      header={<TabHeader title="Messages" />}
      banner={<OfflineBanner {...useConnectivity()} />}
    >
      <QueryState
        query={query}
        style={styles.skeleton}
        empty={
          <EmptyState
            illustration="messages"
            title="No messages yet"
            message={EMPTY_MESSAGES[role]}
            action={{ label: 'Go to viewings', onPress: () => navigation.navigate('Viewings') }}
          />
        }
      >
        {(rows) => <ThreadList rows={rows} onRefresh={query.refresh} onOpen={openThread} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.md },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
