/** `detectFormat` and `canBeTransparent` read no further. A PDF may start anywhere in this range. */
export const HEADER_BYTE_COUNT = 1024;

const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = '\xff\xd9';
const HEIC_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'heim', 'heis', 'mif1', 'msf1'];

function readText(bytes, offset, length) {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function hasTextAt(bytes, offset, text) {
  return text
    .split('')
    .every((character, index) => bytes[offset + index] === character.charCodeAt());
}

/** Searches backwards, because an end marker is at or near the end of an intact file. */
function hasTextAfter(bytes, minimumOffset, text) {
  const firstByte = text.charCodeAt();
  let offset = bytes.lastIndexOf(firstByte);
  while (offset > minimumOffset) {
    if (hasTextAt(bytes, offset, text)) return true;
    offset = bytes.lastIndexOf(firstByte, offset - 1);
  }
  return false;
}

/**
 * Identifies a file by its content, since names and declared types are often wrong.
 * @param {Uint8Array} bytes
 * @returns {'jpeg'|'png'|'webp'|'gif'|'heic'|'avif'|'pdf'|null}
 */
export function detectFormat(bytes) {
  if (hasTextAt(bytes, 0, '\xff\xd8\xff')) return 'jpeg';
  if (hasTextAt(bytes, 0, '\x89PNG')) return 'png';
  if (hasTextAt(bytes, 0, 'RIFF') && hasTextAt(bytes, 8, 'WEBP')) return 'webp';
  if (hasTextAt(bytes, 0, 'GIF8')) return 'gif';
  if (hasTextAt(bytes, 4, 'ftypavif')) return 'avif';
  if (HEIC_BRANDS.some((brand) => hasTextAt(bytes, 4, `ftyp${brand}`))) return 'heic';
  if (readText(bytes, 0, HEADER_BYTE_COUNT).includes('%PDF-')) return 'pdf';
  return null;
}

/** Skips the header segments, where an EXIF thumbnail has an end marker of its own. */
function findJpegScanOffset(bytes) {
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
  }
  return offset;
}

function getRiffLength(bytes) {
  return 8 + new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
}

/** Phone decoders fill the missing part of a truncated image with grey instead of failing. */
export function isTruncated(bytes, format) {
  if (format === 'jpeg') return !hasTextAfter(bytes, findJpegScanOffset(bytes), JPEG_END_OF_IMAGE);
  if (format === 'png') return !hasTextAfter(bytes, 0, 'IEND');
  if (format === 'pdf') return !hasTextAfter(bytes, 0, '%%EOF');
  if (format === 'webp') return bytes.length < getRiffLength(bytes);
  return false;
}

/** False only when the header rules transparency out. */
export function canBeTransparent(bytes, format) {
  if (format === 'webp') {
    const isExtendedWithAlpha = hasTextAt(bytes, 12, 'VP8X') && (bytes[20] & 0x10) !== 0;
    return isExtendedWithAlpha || hasTextAt(bytes, 12, 'VP8L');
  }
  return format === 'png' || format === 'gif';
}
