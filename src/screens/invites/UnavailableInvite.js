import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { spacing } from '../../theme/index.js';
import { InviteFrame } from './InviteFrame.js';

/** A full-screen reason why an invite cannot be used, above an optional `row` of context. */
export function UnavailableInvite({ row, footer, ...emptyStateProps }) {
  return (
    <InviteFrame footer={footer}>
      <View style={styles.content}>
        <EmptyState style={styles.state} {...emptyStateProps} />
        {row && <Card isPadded={false}>{row}</Card>}
      </View>
    </InviteFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  state: { flexGrow: 0, paddingHorizontal: 0 },
});
