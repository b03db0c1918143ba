import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';

export function Divider({ style }) {
  return <View style={[styles.divider, style]} />;
}

/** A white bordered surface, or the navy hero with `isDark`. */
export function Card({ isPadded = true, isDark = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.card, isPadded && styles.padded, isDark && styles.dark, style]}
      {...viewProps}
    />
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg },
  dark: { backgroundColor: colors.navy, borderColor: colors.navy },
  divider: { height: 1, backgroundColor: colors.cardBorder },
});
