import { Pressable, StyleSheet } from 'react-native';
import { opacities } from '../../theme/index.js';

/** The base of every control: a button role and a pressed state. */
export function PressableArea({ role = 'button', style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
