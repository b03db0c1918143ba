import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { ILLUSTRATIONS } from '../../theme/illustrations/index.js';

/** A decorative drawing; `name` is a key of ILLUSTRATIONS. */
export function Illustration({ name, width = 280, height = 176, style }) {
  return (
    <View aria-hidden style={[{ width, height }, style]}>
      <SvgXml xml={ILLUSTRATIONS[name]} width="100%" height="100%" />
    </View>
  );
}
