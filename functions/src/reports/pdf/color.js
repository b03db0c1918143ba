import { rgb } from 'pdf-lib';

/** Converts `#RRGGBB` to a pdf-lib colour. */
export function parseColor(hexColor) {
  const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex');
  return rgb(red / 255, green / 255, blue / 255);
}
