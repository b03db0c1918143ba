import { readFile } from 'node:fs/promises';
import { readPdf } from '../../fixtures/pdf.js';
import { pressButton } from './buttons.js';

/** Downloads the open report. Resolves to the result of `readPdf`, plus `fileName`. */
export async function downloadPdf(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download'),
  ]);
  const pdf = await readPdf(await readFile(await download.path()));
  return { ...pdf, fileName: download.suggestedFilename() };
}
