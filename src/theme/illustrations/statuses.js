import { drawBush, drawLantern, drawMark, drawPlant, drawScene } from './parts.js';

const CLOSED_DOOR = `
  <path d="M70 180V52a12 12 0 0 1 12-12h96a12 12 0 0 1 12 12v128z" fill="#071A3D"/>
  <path d="M88 180V92a28 28 0 0 1 56 0v88" fill="#1769E0" stroke="#fff" stroke-width="4"/>
  <path d="M100 96a16 16 0 0 1 32 0z" fill="#DBEAFE"/>
  <rect x="100" y="110" width="28" height="54" rx="3" fill="none" stroke="#5B9BF3" stroke-width="2"/>
  <circle cx="136" cy="132" r="2.5" fill="#fff"/>
  ${drawLantern(167, 86, 0.8)}
  ${drawBush(24)}`;

const CALENDAR = `
  <rect x="66" y="48" width="128" height="130" rx="14" fill="#fff" stroke="#071A3D" stroke-width="3"/>
  <path d="M66 82V62a14 14 0 0 1 14-14h100a14 14 0 0 1 14 14v20z" fill="#071A3D"/>
  <path d="M98 38v20M162 38v20" stroke="#1769E0" stroke-width="9" stroke-linecap="round"/>
  <path d="M88 104h8M126 104h8M164 104h8M88 130h8M88 156h8M126 156h8" stroke="#B9C9E5" stroke-width="11" stroke-linecap="round"/>
  <circle cx="130" cy="130" r="11" fill="#1769E0"/>
  ${drawBush(20)}`;

const CLOUD = `
  <path d="M78 140a32 32 0 0 1-2-64 46 46 0 0 1 88-10 37 37 0 0 1 14 74z" fill="#fff" stroke="#071A3D" stroke-width="3" stroke-linejoin="round"/>
  <path d="M98 94a42 42 0 0 1 56 0M109 107a26 26 0 0 1 34 0" fill="none" stroke="#B9C9E5" stroke-width="6" stroke-linecap="round"/>
  <circle cx="126" cy="120" r="5" fill="#B9C9E5"/>
  ${drawBush(30)}
  ${drawPlant(232)}`;

function drawMarkedScene(subject, fill, glyphPath) {
  return drawScene(subject + drawMark({ x: 190, y: 142, fill, glyphPath }));
}

export const locked = drawMarkedScene(
  CLOSED_DOOR,
  '#B45309',
  'M-8-1h16v11H-8zM-5-2v-4a5 5 0 0 1 10 0v4M-5 3h10M-5 7h10',
);
export const error = drawMarkedScene(CLOSED_DOOR, '#C4281C', 'M0-10V2M0 10v.5');
export const expired = drawMarkedScene(CALENDAR, '#B45309', 'M0-11V0l8 5');
export const cancelled = drawMarkedScene(CALENDAR, '#C4281C', 'M-8-8L8 8M8-8L-8 8');
export const offline = drawMarkedScene(CLOUD, '#B45309', 'M-8-8L8 8M8-8L-8 8');
export const verified = drawMarkedScene(CLOSED_DOOR, '#0F7A4D', 'M-9 0l6 7L9-7');
