import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '../../theme/index.js';

const BAR_HEIGHT = 5;

/** `progress` is 0-1, or null while it is unknown. */
export function UploadProgressBar({ progress, label, style }) {
  const isIndeterminate = progress === null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isIndeterminate ? undefined : Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress ?? 0}
        indeterminate={isIndeterminate}
        useNativeDriver
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.cardBorder}
      />
    </View>
  );
}
