import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import { colors } from '../../theme/index.js';

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.secondary, style }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
