import { createRequire } from 'node:module';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { AppError } from '../../domain/errors.js';
import { PDF_MIME_TYPE, THUMBNAIL_LONG_EDGE_PX } from '../../domain/media.js';
import { createThumbnail } from './processImage.js';

// A larger embedded image is left out of the thumbnail, which bounds the memory of one render.
const EMBEDDED_IMAGE_MAX_PIXELS = 40_000_000;

const pdfjsDirectory = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

async function renderPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: THUMBNAIL_LONG_EDGE_PX / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  return { pngBytes: await canvas.encode('png'), width, height };
}

/**
 * Opens a PDF as a viewer would, so one that only restricts editing is accepted, and renders its
 * first page as the thumbnail. `width` and `height` are that page's, in points.
 */
export async function processPdf(bytes) {
  const loadingTask = getDocument({
    // pdf.js detaches the buffer that it receives.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    maxImageSize: EMBEDDED_IMAGE_MAX_PIXELS,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    verbosity: VerbosityLevel.ERRORS,
  });

  try {
    const document = await loadingTask.promise;
    const { pngBytes, width, height } = await renderPage(await document.getPage(1));
    return {
      bytes,
      thumbnailBytes: await createThumbnail(pngBytes),
      mimeType: PDF_MIME_TYPE,
      width: Math.round(width),
      height: Math.round(height),
      pageCount: document.numPages,
    };
  } catch (error) {
    const code = error.name === 'PasswordException' ? 'pdf-password-protected' : 'file-unreadable';
    throw new AppError(code, `The PDF does not open: ${error.message}`);
  } finally {
    await loadingTask.destroy();
  }
}
