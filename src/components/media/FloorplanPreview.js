import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { useDocumentUri } from '../../hooks/media/useDocumentUri.js';
import { colors } from '../../theme/index.js';
import { Icon } from '../common/Icon.js';
import { PdfDocument } from './PdfDocument.js';
import { StoredImage } from './StoredImage.js';

const FALLBACK_ICON_SIZE = 28;

function LocalPdfPage({ uri }) {
  const [hasFailed, setHasFailed] = useState(false);
  if (!uri || hasFailed) return <Icon name="file-document-outline" size={FALLBACK_ICON_SIZE} />;
  return (
    <PdfDocument uri={uri} isPaged onError={() => setHasFailed(true)} style={styles.content} />
  );
}

/**
 * A floorplan's image or first page, on white. A stored PDF shows the server's thumbnail, so the
 * preview downloads no document. `style` must size it.
 */
export function FloorplanPreview({ storageKey, localFile, style, 'aria-label': label }) {
  const localPdf = localFile?.mimeType === PDF_MIME_TYPE ? localFile : null;
  const { uri, error } = useDocumentUri({ localFile: localPdf });

  return (
    <View
      style={[styles.frame, style]}
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      {localPdf && !error ? (
        <LocalPdfPage key={uri} uri={uri} />
      ) : (
        <StoredImage
          storageKey={storageKey}
          localFile={localFile}
          contentFit="contain"
          style={styles.content}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.card,
    // The native PDF view would otherwise take the touches meant for the row around it.
    pointerEvents: 'none',
  },
  content: { width: '100%', height: '100%' },
});
