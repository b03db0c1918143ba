import { useEffect, useRef, useState } from 'react';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
const FIT_PAGE = 2;

/** See PdfDocument for the props. */
export function PdfView({
  uri,
  page,
  scale,
  maxScale,
  isPaged,
  onLoad,
  onPageChange,
  onError,
  style,
}) {
  const pdfRef = useRef(null);
  const visiblePageRef = useRef(1);

  // iOS returns to the `page` prop whenever `scale` changes, so the two are sent together.
  const [zoom, setZoom] = useState({ scale, page });
  if (zoom.scale !== scale) setZoom({ scale, page });

  // Android reloads the document when a prop changes, so pages are turned by command.
  useEffect(() => {
    if (page !== visiblePageRef.current) pdfRef.current.setPage(page);
  }, [page]);

  function handlePageChange(pageNumber) {
    visiblePageRef.current = pageNumber;
    onPageChange(pageNumber);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      trustAllCerts={false}
      horizontal={isPaged}
      enablePaging={isPaged}
      fitPolicy={isPaged ? FIT_PAGE : FIT_WIDTH}
      page={zoom.page}
      scale={zoom.scale}
      maxScale={maxScale}
      renderActivityIndicator={() => null}
      onLoadComplete={(pageCount) => onLoad({ pageCount })}
      onPageChanged={handlePageChange}
      onError={onError}
      style={style}
    />
  );
}
