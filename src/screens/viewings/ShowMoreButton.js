import { Button } from '../../components/common/Button.js';

/** `query` is the result of `usePagedQuery`. */
export function ShowMoreButton({ query }) {
  if (!query.hasMore) return null;
  return (
    <Button
      label="Show more"
      variant="text"
      isCompact
      isBusy={query.isLoadingMore}
      onPress={query.loadMore}
    />
  );
}
