import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { PullToRefresh } from '../../components/common/PullToRefresh.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { ViewingsSkeleton } from '../../components/viewings/ViewingsSkeleton.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';

export const RECENT_VIEWING_COUNT = 3;

/** The frame and list states of both roles' tabs. `open` and `past` are paged queries. */
export function ViewingsTab({ open, past, trailing, notice, empty, children }) {
  const connectivity = useConnectivity();
  const records = [...(open.data ?? []), ...(past.data ?? [])];
  useMediaUrlPrefetch(records.map((record) => record.property.coverKey));

  const refresh = () => Promise.all([open.refresh(), past.refresh()]);
  // Open viewings need not wait for the history, but the empty state must.
  const query = open.data?.length === 0 ? past : open;

  return (
    <Screen
      isTab
      header={<TabHeader title="Viewings" trailing={trailing} />}
      banner={<OfflineBanner {...connectivity} />}
      refreshControl={<PullToRefresh onRefresh={refresh} />}
    >
      {notice}
      <QueryState query={{ ...query, refresh }} skeleton={<ViewingsSkeleton />} empty={empty}>
        {() => children}
      </QueryState>
    </Screen>
  );
}
