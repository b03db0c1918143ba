import { StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { spacing } from '../../theme/index.js';
import { Notice } from './Notice.js';

/** Takes the result of `useConnectivity`, and renders nothing while online. */
export function OfflineBanner({ isOnline, unsentCount }) {
  if (isOnline) return null;

  return (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      title="You’re offline"
      message={
        unsentCount > 0
          ? `${formatCount(unsentCount, 'item')} not sent yet.`
          : 'Showing what’s on this phone.'
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: 0,
  },
});
