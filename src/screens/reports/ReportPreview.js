import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { Button } from '../../components/common/Button.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { PdfDocument } from '../../components/media/PdfDocument.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

const A4_ASPECT_RATIO = 210 / 297;

function PreviewFailure({ error, onRetry }) {
  const isOffline = error.code === 'network';
  return (
    <Card isPadded={false}>
      <EmptyState
        icon={isOffline ? 'cloud-off-outline' : 'file-alert-outline'}
        title="We couldn’t open the PDF"
        message={
          isOffline
            ? 'It isn’t saved on this phone yet, and will open once you’re online.'
            : getErrorMessage(error)
        }
        action={{ label: 'Retry', icon: 'refresh', variant: 'outline', onPress: onRetry }}
      />
    </Card>
  );
}

function PreviewPages({ file, title }) {
  const navigation = useNavigation();
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(null);
  const [error, setError] = useState(null);
  if (error) return <PreviewFailure error={error} onRetry={() => setError(null)} />;

  function openFullScreen() {
    const document = { storageKey: file.pdfKey, mimeType: PDF_MIME_TYPE, name: 'Viewing report' };
    navigation.navigate('DocumentViewer', { title, file: document });
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="PDF"
        detail={pageCount && `Page ${page} of ${pageCount}`}
        action={{ label: 'Full screen', icon: 'fullscreen', onPress: openFullScreen }}
      />
      <PressableArea aria-label="Open the PDF" onPress={openFullScreen} style={styles.page}>
        {/* The PDF view would otherwise take the gestures that scroll the screen. */}
        <PdfDocument
          isPaged
          uri={file.uri}
          page={page}
          onLoad={(details) => setPageCount(details.pageCount)}
          onError={setError}
          style={styles.document}
        />
      </PressableArea>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <Button
            variant="text"
            isCompact
            icon="chevron-left"
            label="Previous"
            aria-label="Previous page"
            disabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Button
            variant="text"
            isCompact
            icon="chevron-right"
            label="Next"
            aria-label="Next page"
            disabled={page === pageCount}
            onPress={() => setPage(page + 1)}
            style={styles.nextButton}
          />
        </View>
      )}
    </View>
  );
}

/** The PDF from `useReportPdf`, one page at a time. */
export function ReportPreview({ pdf, title }) {
  if (pdf.file) return <PreviewPages key={pdf.file.uri} file={pdf.file} title={title} />;
  if (pdf.error) return <PreviewFailure error={pdf.error} onRetry={pdf.retry} />;
  return (
    <View style={styles.section}>
      <SectionHeader title="PDF" detail="Opening…" style={styles.loadingHeader} />
      <View style={[styles.page, styles.loadingPage]}>
        <ActivityIndicator aria-label="Opening the PDF" color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  page: {
    aspectRatio: A4_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  document: { flex: 1, pointerEvents: 'none' },
  pager: { flexDirection: 'row', justifyContent: 'space-between' },
  nextButton: { flexDirection: 'row-reverse' },
  loadingHeader: { minHeight: sizes.touchTarget },
  loadingPage: { paddingTop: 120 },
});
