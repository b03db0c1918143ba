import { PdfView } from './PdfView.js';

export function createPdfAdapters() {
  return { PdfView };
}
