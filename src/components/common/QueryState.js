import { View } from 'react-native';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { EmptyState } from './EmptyState.js';
import { SkeletonRows } from './Skeleton.js';

/**
 * Selects the state of a `useLiveQuery` result: `skeleton` while loading, an error with Retry,
 * offline without a cache, `empty` for no records or a missing document, else `children(data)`.
 * `style` applies to the skeleton, for screens whose content has no padding.
 */
export function QueryState({ query, skeleton = <SkeletonRows />, empty, style, children }) {
  const { status, data, error, refresh } = query;
  const retryAction = { label: 'Retry', icon: 'refresh', variant: 'outline', onPress: refresh };

  if (status === 'loading') {
    return (
      <View role="progressbar" aria-label="Loading" accessible style={style}>
        {skeleton}
      </View>
    );
  }
  if (status === 'offline') {
    return (
      <EmptyState
        illustration="offline"
        title="Nothing saved here yet"
        message="This will load as soon as you’re back online."
        action={retryAction}
      />
    );
  }
  if (status === 'error') {
    return (
      <EmptyState
        illustration="error"
        title="We couldn’t load this"
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  const isEmpty = data === null || data.length === 0;
  return isEmpty && empty ? empty : children(data);
}
