import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PDF_MIME_TYPE } from '../../../functions/domain/media.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { spacing } from '../../theme/index.js';
import { FloorplanControls } from './FloorplanControls.js';
import { ImageFloorplan } from './ImageFloorplan.js';
import { LoadFailure } from './LoadFailure.js';
import { PdfFloorplan } from './PdfFloorplan.js';

/** `floorplan` is a media record, which may carry a `localFile` before it is uploaded. */
export function FloorplanViewerScreen({ navigation, route }) {
  const { title, floorplan } = route.params;
  const [page, setPage] = useState(1);
  const [pageCount, setPageCount] = useState(null);
  const [scale, setScale] = useState(1);
  const [error, setError] = useState(null);
  const Floorplan = floorplan.mimeType === PDF_MIME_TYPE ? PdfFloorplan : ImageFloorplan;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={floorplan.name} subtitle={title} onClose={navigation.goBack} />}
      footer={
        !error && (
          <FloorplanControls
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
          <Floorplan
            floorplan={floorplan}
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
