import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PdfDocument } from '../../components/media/PdfDocument.js';
import { useDocumentUri } from '../../hooks/media/useDocumentUri.js';
import { colors } from '../../theme/index.js';

export function PdfPane({ file, page, scale, onLoad, onPageChange, onError }) {
  const { uri, error } = useDocumentUri(file);

  useEffect(() => {
    if (error) onError(error);
  }, [error, onError]);

  if (!uri) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={styles.stage}
      />
    );
  }

  return (
    <PdfDocument
      uri={uri}
      isPaged
      page={page}
      scale={scale}
      onLoad={onLoad}
      onPageChange={onPageChange}
      onError={onError}
      style={styles.stage}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
