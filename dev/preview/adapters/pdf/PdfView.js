import { getDocument } from 'pdfjs-dist/build/pdf.mjs';
// Importing the worker module registers it on the main thread, so PDFs also open offline.
import 'pdfjs-dist/build/pdf.worker.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

const PAGE_GAP = 10;
const ERRORS_ONLY_VERBOSITY = 0;

function PageCanvas({ pdfPage, viewSize, scale, isPaged, onError }) {
  const canvasRef = useRef(null);
  const pageSize = pdfPage.getViewport({ scale: 1 });
  const widthScale = viewSize.width / pageSize.width;
  const fitScale = isPaged ? Math.min(widthScale, viewSize.height / pageSize.height) : widthScale;
  const cssScale = fitScale * scale;
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    const viewport = pdfPage.getViewport({ scale: cssScale * window.devicePixelRatio });
    const canvas = Object.assign(canvasRef.current, {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.ariaBusy = 'true';
    const task = pdfPage.render({ canvasContext: canvas.getContext('2d'), viewport });
    task.promise.then(
      () => (canvas.ariaBusy = 'false'),
      (error) => error.name !== 'RenderingCancelledException' && notifyError(error),
    );
    return () => task.cancel();
  }, [pdfPage, cssScale]);

  const size = { width: pageSize.width * cssScale, height: pageSize.height * cssScale };
  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${pdfPage.pageNumber}`}
      style={{ ...size, flex: 'none', margin: isPaged ? 'auto' : `0 auto ${PAGE_GAP}px` }}
    />
  );
}

async function loadPages(loadingTask) {
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Stands in for react-native-pdf with pdf.js. It has no pinch gesture. */
export function PdfView({ uri, page, scale, isPaged, onLoad, onPageChange, onError, style }) {
  const [pdfPages, setPdfPages] = useState([]);
  const [viewSize, setViewSize] = useState(null);
  const notifyLoad = useEffectEvent(onLoad);
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    const loadingTask = getDocument({
      url: uri,
      isEvalSupported: false,
      verbosity: ERRORS_ONLY_VERBOSITY,
    });
    loadPages(loadingTask).then(
      (pages) => {
        setPdfPages(pages);
        notifyLoad({ pageCount: pages.length });
      },
      (error) => !loadingTask.destroyed && notifyError(error),
    );
    return () => {
      loadingTask.destroy();
    };
  }, [uri]);

  function reportVisiblePage({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) {
    const position = (scrollTop + clientHeight / 2) / scrollHeight;
    onPageChange(Math.ceil(position * pdfPages.length));
  }

  const visiblePages = isPaged ? pdfPages.slice(page - 1, page) : pdfPages;
  return (
    <View style={style} onLayout={(event) => setViewSize(event.nativeEvent.layout)}>
      <div
        tabIndex={0}
        onScroll={isPaged ? undefined : reportVisiblePage}
        style={{
          position: 'absolute',
          inset: 0,
          display: 'flex',
          flexDirection: 'column',
          overflow: 'auto',
          scrollbarWidth: 'none',
        }}
      >
        {viewSize?.width > 0 &&
          visiblePages.map((pdfPage) => (
            <PageCanvas
              key={pdfPage.pageNumber}
              pdfPage={pdfPage}
              viewSize={viewSize}
              scale={scale}
              isPaged={isPaged}
              onError={onError}
            />
          ))}
      </div>
    </View>
  );
}
