import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { spacing } from '../../theme/index.js';
import { DocumentControls } from './DocumentControls.js';
import { ImagePane } from './ImagePane.js';
import { LoadFailure } from './LoadFailure.js';
import { PdfPane } from './PdfPane.js';

/** Shows a floorplan or a report. `file` is `{ storageKey, mimeType, name, localFile? }`. */
export function DocumentViewerScreen({ navigation, route }) {
  const { title, file } = route.params;
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(null);
  const [scale, setScale] = useState(1);
  const [error, setError] = useState(null);
  const Pane = file.mimeType === PDF_MIME_TYPE ? PdfPane : ImagePane;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={file.name} subtitle={title} onClose={navigation.goBack} />}
      footer={
        !error && (
          <DocumentControls
            page={page}
            pageCount={pageCount}
            scale={scale}
            onPageChange={setPage}
            onScaleChange={setScale}
          />
        )
      }
    >
      <View style={styles.stage}>
        {error ? (
          <LoadFailure title="This file didn’t load" error={error} onRetry={() => setError(null)} />
        ) : (
          <Pane
            file={file}
            page={page}
            scale={scale}
            onLoad={(details) => setPageCount(details.pageCount)}
            onPageChange={setPage}
            onScaleChange={setScale}
            onError={setError}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', margin: spacing.sm },
});
