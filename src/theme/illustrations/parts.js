/** The porch lantern, centred on (x, y). */
export function drawLantern(x, y, scale) {
  return `<g transform="translate(${x} ${y}) scale(${scale})" stroke-linejoin="round" stroke-linecap="round">
    <path d="M0-15v-4M0 16v3" stroke="#fff" stroke-width="3"/>
    <path d="M-11-8L0-15l11 7z" fill="#fff" stroke="#fff" stroke-width="2"/>
    <path d="M-8.5-4h17L5 12H-5z" fill="#FFC928" stroke="#FFC928" stroke-width="2"/>
    <path d="M-5 16H5" stroke="#fff" stroke-width="2.5"/>
  </g>`;
}

/** A 44-wide bush that stands on the ground line. */
export function drawBush(x) {
  return `<path d="M${x} 180a12 12 0 0 1 6-22 16 16 0 0 1 30 1 11 11 0 0 1 5 21z" fill="#3DA273"/>`;
}

/** A potted plant that stands on the ground line. */
export function drawPlant(x) {
  return `<g transform="translate(${x} 180)">
    <path d="M0-22c-9-18-8-40 1-58 8 20 7 40-1 58z" fill="#0F7A4D"/>
    <path d="M-1-22c-12-9-17-24-15-38 11 9 16 23 15 38zM1-22c0-16 5-28 15-35 2 14-4 27-15 35z" fill="#3DA273"/>
    <path d="M-11-24h22L8 0H-8z" fill="#C9734A"/>
  </g>`;
}

/** Frames `content` with the pale dome and the ground line that every empty state shares. */
export function drawScene(content) {
  return `<svg viewBox="-20 0 300 188">
    <path d="M14 180a116 140 0 0 1 0-30 116 124 0 0 1 232 0 116 140 0 0 1 0 30z" fill="#E3EEFE"/>
    ${content}
    <path d="M-6 181h272" stroke="#B9C9E5" stroke-width="3" stroke-linecap="round"/>
  </svg>`;
}

/** A round status mark with a white glyph, whose path is centred on the origin. */
export function drawMark({ x, y, fill, glyphPath }) {
  return `<g transform="translate(${x} ${y})">
    <circle r="23" fill="${fill}" stroke="#fff" stroke-width="4"/>
    <path d="${glyphPath}" fill="none" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}
