import { getFirstName } from '../../../functions/domain/users.js';
import { getOtherMember } from '../../../functions/domain/messages.js';
import { showToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServices } from '../useServices.js';
import { useSession } from '../useSession.js';

/** Whether the user has blocked `member`, and the `block` and `unblock` actions. */
export function useBlock(member) {
  const { safety } = useServices();
  const { data: blocks = [] } = useLiveQuery(safety.observeBlocks());
  const firstName = getFirstName(member.displayName);

  return {
    isBlocked: blocks.some(({ id }) => id === member.id),
    block: useAction(() => safety.blockUser(member.id)),
    unblock: useAction(async () => {
      await safety.unblockUser(member.id);
      showToast(`${firstName} is unblocked`);
    }),
  };
}

/**
 * The live query of blocked people, each a thread member with `blockedAt`. A block stores no name,
 * so that deleting an account leaves none behind; the names come from the user's threads.
 */
export function useBlockedPeople() {
  const { safety, threads } = useServices();
  const { userId } = useSession();
  const blocksQuery = useLiveQuery(safety.observeBlocks());
  const threadsQuery = useLiveQuery(threads.observeThreads());
  if (blocksQuery.status !== 'ready') return blocksQuery;
  if (threadsQuery.status !== 'ready') return threadsQuery;

  const members = threadsQuery.data.map((thread) => getOtherMember(thread, userId));
  const data = blocksQuery.data
    .map(({ id, createdAt }) => ({
      ...members.find((member) => member.id === id),
      blockedAt: createdAt,
    }))
    .filter((person) => person.id && !person.isDeleted)
    .sort((first, second) => second.blockedAt - first.blockedAt);
  return { ...blocksQuery, data };
}
