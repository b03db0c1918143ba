import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { IconButton } from '../../components/common/IconButton.js';
import { MAX_DOCUMENT_SCALE } from '../../components/media/PdfDocument.js';
import { colors, spacing } from '../../theme/index.js';

/** `pageCount` is null for an image, and until a PDF has loaded. */
export function DocumentControls({ page, pageCount, scale, onPageChange, onScaleChange }) {
  return (
    <View style={styles.row}>
      {pageCount !== null && (
        <>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            disabled={page <= 1}
            onPress={() => onPageChange(page - 1)}
          />
          <AppText
            aria-live="polite"
            variant="bodySmall"
            weight="semibold"
            color={colors.heading}
            align="center"
            style={styles.counter}
          >
            Page {page} of {pageCount}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next page"
            disabled={page >= pageCount}
            onPress={() => onPageChange(page + 1)}
          />
        </>
      )}
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={scale <= 1}
        onPress={() => onScaleChange(Math.max(1, scale - 1))}
        style={styles.firstZoomButton}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={scale >= MAX_DOCUMENT_SCALE}
        onPress={() => onScaleChange(Math.min(MAX_DOCUMENT_SCALE, scale + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  counter: { flexShrink: 1 },
  firstZoomButton: { marginLeft: 'auto' },
});
