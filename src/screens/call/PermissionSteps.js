import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Button } from '../../components/common/Button.js';
import { Sheet } from '../../components/common/Sheet.js';
import { colors, radii, spacing } from '../../theme/index.js';

const SETTING_LABELS = { camera: 'Camera', microphone: 'Microphone' };

export function getPermissionTitle(deviceNames) {
  return `Allow your ${deviceNames.join(' and ')}`;
}

export function PermissionSteps({ deviceNames, isDark = false }) {
  const settingLabels = deviceNames.map((deviceName) => SETTING_LABELS[deviceName]).join(' and ');
  const steps = ['Tap Open settings', `Allow ${settingLabels}`, 'Come back to Porchlight'];

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <AppText
              variant="caption"
              weight="bold"
              color={colors.primary}
              allowFontScaling={false}
            >
              {index + 1}
            </AppText>
          </View>
          <AppText
            variant="bodySmall"
            color={isDark ? colors.onDark : colors.body}
            style={styles.text}
          >
            {step}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Opens when the user switches on a device that the system blocks. */
export function PermissionSheet({ media }) {
  if (!media.blockedDeviceName) return null;
  const deviceNames = [media.blockedDeviceName];

  return (
    <Sheet
      isVisible
      title={getPermissionTitle(deviceNames)}
      subtitle="It’s switched off for Porchlight in your phone’s settings."
      onClose={media.dismissBlockedDevice}
      footer={<Button label="Open settings" icon="cog-outline" onPress={media.openSettings} />}
    >
      <PermissionSteps deviceNames={deviceNames} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.sm },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  text: { flexShrink: 1 },
});
