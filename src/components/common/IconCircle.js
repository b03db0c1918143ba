import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { Icon } from './Icon.js';

export function IconCircle({ name, size = 40, color = colors.primary, fill = colors.tint }) {
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={name} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
