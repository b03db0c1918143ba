import { StyleSheet, View } from 'react-native';
import { AppError } from '../../../functions/domain/errors.js';
import { useServices } from '../../hooks/useServices.js';
import { colors } from '../../theme/index.js';

export const MAX_DOCUMENT_SCALE = 4;

/**
 * A PDF from a file on this device. Pages scroll vertically at full width, or turn sideways one
 * whole page at a time with `isPaged`. `page` counts from 1, and `style` must size the view.
 */
export function PdfDocument({
  uri,
  page = 1,
  scale = 1,
  isPaged = false,
  onLoad,
  onPageChange,
  onError,
  style,
}) {
  const { PdfView } = useServices().adapters;

  return (
    <View style={style}>
      <PdfView
        key={uri}
        uri={uri}
        page={page}
        scale={scale}
        maxScale={MAX_DOCUMENT_SCALE}
        isPaged={isPaged}
        onLoad={(details) => onLoad?.(details)}
        onPageChange={(pageNumber) => onPageChange?.(pageNumber)}
        onError={(error) => onError?.(new AppError('document-unreadable', error.message))}
        style={styles.document}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: colors.page },
});
