import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { Icon } from '../../../components/common/Icon.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { PressableArea } from '../../../components/common/PressableArea.js';
import { colors, sizes, spacing } from '../../../theme/index.js';
import { getErrorMessage } from '../../../utils/errorMessages/index.js';
import { UploadStatus } from './UploadStatus.js';

function RowControl({ label, upload, onOpenMenu, onRemove }) {
  if (upload.status === 'queued' || upload.status === 'uploading') {
    return (
      <IconButton
        variant="plain"
        icon="close"
        label={`Cancel upload of ${label}`}
        onPress={onRemove}
      />
    );
  }
  if (upload.status === 'failed' && !upload.error.isPermanent) {
    return (
      <Button
        variant="outline"
        isCompact
        icon="refresh"
        label="Retry"
        aria-label={`Retry ${label}`}
        onPress={upload.retry}
        style={styles.retry}
      />
    );
  }
  return (
    <IconButton
      variant="plain"
      icon="dots-horizontal"
      label={`Options for ${label}`}
      onPress={onOpenMenu}
    />
  );
}

/**
 * One file of the editor with the state of its `upload` (from `useItemUpload`).
 * @param {string} props.label How screen readers name the file, such as `photo 2`.
 * @param {{text: string, label: string, icon?: string, color?: string, onPress: Function}} props.title
 */
export function MediaRow({ label, leading, title, detail, upload, onOpenMenu, onRemove, style }) {
  const hasFailed = upload.status === 'failed';

  return (
    <View style={[styles.container, hasFailed && styles.failed, style]}>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <PressableArea aria-label={title.label} onPress={title.onPress} style={styles.title}>
            <AppText
              variant="bodySmall"
              weight="semibold"
              color={title.color ?? colors.heading}
              numberOfLines={2}
              style={styles.titleText}
            >
              {title.text}
            </AppText>
            {title.icon && !hasFailed ? (
              <Icon name={title.icon} size={18} color={title.color} />
            ) : null}
          </PressableArea>
          <UploadStatus label={label} upload={upload} detail={detail} />
        </View>
        <RowControl label={label} upload={upload} onOpenMenu={onOpenMenu} onRemove={onRemove} />
      </View>
      {hasFailed && (
        <View style={styles.failure}>
          <AppText variant="caption" color={colors.body} style={styles.cause}>
            {getErrorMessage(upload.error)}
          </AppText>
          <Button
            variant="dangerText"
            isCompact
            label="Remove"
            aria-label={`Remove ${label}`}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

// The title's touch target extends under the status line, which takes no touches itself.
const TITLE_OVERLAP = sizes.touchTarget / 2;

const styles = StyleSheet.create({
  container: { backgroundColor: colors.card },
  failed: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingBottom: TITLE_OVERLAP,
    marginBottom: -TITLE_OVERLAP,
  },
  titleText: { flexShrink: 1 },
  retry: { marginRight: spacing.xs },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  cause: { flex: 1 },
});
