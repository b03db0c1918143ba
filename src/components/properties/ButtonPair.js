import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import { Button } from '../common/Button.js';

/** The buttons of an action bar. `primary` and the optional `secondary` hold Button props. */
export function ButtonPair({ secondary, primary }) {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="outline" style={styles.secondary} {...secondary} />}
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

// The narrow padding keeps each label on one line at 360 dp with large text.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  secondary: { minWidth: 88, paddingHorizontal: spacing.md },
  primary: { flex: 1, paddingHorizontal: spacing.xs },
});
