import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Icon } from '../../../components/common/Icon.js';
import { UploadProgressBar } from '../../../components/properties/UploadProgressBar.js';
import { colors, spacing } from '../../../theme/index.js';

const STATUS_LINES = {
  unsaved: { icon: 'cellphone', text: 'Ready to upload', color: colors.secondary },
  queued: { icon: 'clock-outline', text: 'Waiting', color: colors.secondary },
  uploaded: { icon: 'check-circle-outline', text: 'Uploaded', color: colors.success },
  failed: { icon: 'alert-circle-outline', text: 'Upload failed', color: colors.danger },
};

export function UploadStatus({ label, upload: { status, progress }, detail }) {
  if (status === 'uploading') {
    return (
      <View style={styles.line}>
        <UploadProgressBar label={`Uploading ${label}`} progress={progress} style={styles.bar} />
        <AppText variant="caption" align="right" style={styles.percentage}>
          {progress === null ? '…' : `${Math.floor(progress * 100)}%`}
        </AppText>
      </View>
    );
  }

  const { icon, text, color } = STATUS_LINES[status];
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" style={styles.text}>
        <AppText variant="caption" weight="medium" color={color}>
          {text}
        </AppText>
        {detail && status !== 'failed' ? ` · ${detail}` : ''}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  bar: { flex: 1, marginRight: spacing.xs },
  percentage: { minWidth: 36 },
  text: { flexShrink: 1 },
});
