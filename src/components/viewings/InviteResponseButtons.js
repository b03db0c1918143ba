import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Button } from '../common/Button.js';

/** `response` is the result of `useInviteResponse`. */
export function InviteResponseButtons({ response: { accept, decline }, isCompact }) {
  return (
    <View style={styles.row}>
      <Button
        label="Decline"
        variant="outline"
        isCompact={isCompact}
        isBusy={decline.isPending}
        disabled={accept.isPending}
        onPress={decline.run}
        style={styles.button}
      />
      <Button
        label="Accept"
        isCompact={isCompact}
        isBusy={accept.isPending}
        disabled={decline.isPending}
        onPress={accept.run}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
