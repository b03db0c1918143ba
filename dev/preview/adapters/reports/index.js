import { PDF_MIME_TYPE } from '../../../../functions/domain/media.js';

async function savePdf({ uri, fileName }) {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

/** Downloads the file in a browser that has no share sheet. */
async function sharePdf({ uri, fileName }) {
  const response = await fetch(uri);
  const files = [new File([await response.blob()], fileName, { type: PDF_MIME_TYPE })];
  if (!navigator.canShare?.({ files })) return savePdf({ uri, fileName });
  return navigator.share({ files }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export function createReportAdapters() {
  return { sharePdf, savePdf, clearSharedPdfs: () => {} };
}
