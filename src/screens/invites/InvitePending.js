import { QueryState } from '../../components/common/QueryState.js';
import { ViewingsSkeleton } from '../../components/viewings/ViewingsSkeleton.js';
import { InviteFrame } from './InviteFrame.js';

/** The loading, offline and error states of an invite's `query`. */
export function InvitePending({ query }) {
  return (
    <InviteFrame>
      <QueryState query={query} skeleton={<ViewingsSkeleton />}>
        {() => <ViewingsSkeleton />}
      </QueryState>
    </InviteFrame>
  );
}
