import { FlatList, StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { Card } from '../../components/common/Card.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { PullToRefresh } from '../../components/common/PullToRefresh.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../hooks/useSession.js';
import { usePastHostedViewings, usePastInvites } from '../../hooks/viewings/useViewingLists.js';
import { spacing } from '../../theme/index.js';
import { HostedViewingRow } from './HostedViewingRow.js';
import { PastInviteRow } from './PastInviteRow.js';
import { ShowMoreButton } from './ShowMoreButton.js';

const PAGE_SIZE = 25;

function PastList({ query, renderRow }) {
  useMediaUrlPrefetch(query.data?.map((record) => record.property.coverKey) ?? []);

  return (
    <QueryState query={query} style={styles.content}>
      {(records) => (
        <FlatList
          data={records}
          renderItem={({ item }) => <Card isPadded={false}>{renderRow(item)}</Card>}
          onEndReached={query.loadMore}
          ListFooterComponent={<ShowMoreButton query={query} />}
          refreshControl={<PullToRefresh onRefresh={query.refresh} />}
          contentContainerStyle={styles.content}
        />
      )}
    </QueryState>
  );
}

function HostHistory({ now }) {
  const query = usePastHostedViewings(PAGE_SIZE);
  return (
    <PastList query={query} renderRow={(item) => <HostedViewingRow viewing={item} now={now} />} />
  );
}

function TenantHistory({ now }) {
  const query = usePastInvites(PAGE_SIZE);
  return <PastList query={query} renderRow={(item) => <PastInviteRow invite={item} now={now} />} />;
}

export function PastViewingsScreen({ navigation }) {
  const { role } = useSession();
  const connectivity = useConnectivity();
  const now = useNow(MINUTE_MS);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Past viewings" onBack={navigation.goBack} />}
      banner={<OfflineBanner {...connectivity} />}
    >
      {role === 'landlord' ? <HostHistory now={now} /> : <TenantHistory now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
});
