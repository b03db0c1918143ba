import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFDocument, PageSizes } from 'pdf-lib';
import sharp from 'sharp';
import { FLOOR_LAYOUTS } from './floorLayouts.js';
import { createFloorplanSvg } from './floorplan.js';
import { createSceneSvg, HOME_NAMES } from './scenes.js';

// With SAMPLE_MEDIA_DIRECTORY set, a file such as `kitchen_02.jpg` replaces the artwork.
const FILE_PREFIXES = {
  livingRoom: 'living_room',
  kitchen: 'kitchen',
  mainBedroom: 'bedroom',
  secondBedroom: 'bedroom',
  bathroom: 'bathroom',
  garden: 'exterior',
  outside: 'exterior',
};
const SECOND_OF_KIND_TAGS = ['secondBedroom', 'garden'];

const renderedPhotos = new Map();

/** Resolves to null when the directory is not set or has no matching file. */
async function readSampleFile(prefix, extension, index) {
  const directory = process.env.SAMPLE_MEDIA_DIRECTORY;
  if (!directory) return null;
  const fileNames = (await readdir(directory))
    .filter((fileName) => fileName.startsWith(prefix) && fileName.endsWith(extension))
    .sort();
  if (fileNames.length === 0) return null;
  return readFile(path.join(directory, fileNames[index % fileNames.length]));
}

function rasterizeSvg(svg) {
  return sharp(Buffer.from(svg)).jpeg({ quality: 90, chromaSubsampling: '4:4:4' }).toBuffer();
}

/**
 * Resolves to the JPEG bytes of one room of a demo home.
 * @param {{home: string, roomTag: string}} scene See `createSceneSvg`.
 */
export async function getSamplePhoto({ home, roomTag }) {
  const index = HOME_NAMES.indexOf(home) + (SECOND_OF_KIND_TAGS.includes(roomTag) ? 2 : 0);
  const sampleFile = await readSampleFile(FILE_PREFIXES[roomTag], '.jpg', index);
  if (sampleFile) return sampleFile;

  const key = `${home}/${roomTag}`;
  if (!renderedPhotos.has(key)) {
    renderedPhotos.set(key, rasterizeSvg(createSceneSvg({ home, roomTag })));
  }
  return renderedPhotos.get(key);
}

/** Resolves to the JPEG bytes of a flat's floorplan. */
export async function getSampleFloorplanImage() {
  const sampleFile = await readSampleFile('floorplan', '.jpg', 0);
  return sampleFile ?? rasterizeSvg(createFloorplanSvg(FLOOR_LAYOUTS.flat[0]));
}

/** Resolves to the bytes of a house's floorplan: a PDF with one page for each of two floors. */
export async function getSampleFloorplanPdf() {
  const sampleFile = await readSampleFile('floorplan', '.pdf', 0);
  if (sampleFile) return sampleFile;

  const document = await PDFDocument.create();
  for (const floor of FLOOR_LAYOUTS.house) {
    const jpeg = await rasterizeSvg(createFloorplanSvg(floor));
    const page = document.addPage(PageSizes.A4);
    page.drawImage(await document.embedJpg(new Uint8Array(jpeg)), page.getSize());
  }
  return Buffer.from(await document.save());
}
