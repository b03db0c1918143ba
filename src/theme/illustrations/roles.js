import { drawBush, drawLantern, drawPlant } from './parts.js';

function drawBanner(content) {
  return `<svg viewBox="0 0 360 200" preserveAspectRatio="xMidYMax slice">${content}</svg>`;
}

function drawWindow(x, y, fill) {
  return `<rect x="${x}" y="${y}" width="22" height="30" rx="3" fill="${fill}" stroke="#fff" stroke-width="2.5"/>
    <path d="M${x + 11} ${y}v30M${x} ${y + 15}h22" stroke="#fff" stroke-width="2"/>`;
}

function drawDoor(x, fill) {
  return `<path d="M${x} 180v-34a14 14 0 0 1 28 0v34" fill="${fill}" stroke="#fff" stroke-width="3"/>
    <circle cx="${x + 22}" cy="162" r="1.8" fill="#fff"/>`;
}

export const landlord = drawBanner(`
  <rect width="360" height="200" fill="#CFE1FB"/>
  <path d="M18 44a11 11 0 0 1 12-15 16 16 0 0 1 30 3 8 8 0 0 1 6 12zM292 38a9 9 0 0 1 10-12 13 13 0 0 1 25 2 7 7 0 0 1 5 10z" fill="#fff"/>
  <path d="M32 76h96v104H32z" fill="#F2B49B"/>
  <path d="M26 78l12-24h90v24z" fill="#C9734A"/>
  ${drawWindow(46, 88, '#5B9BF3')}${drawWindow(90, 88, '#5B9BF3')}${drawWindow(90, 136, '#5B9BF3')}
  ${drawDoor(44, '#0F7A4D')}
  <path d="M232 76h96v104h-96z" fill="#F6E7CF"/>
  <path d="M232 54h90l12 24H232z" fill="#2A55A0"/>
  ${drawWindow(248, 88, '#5B9BF3')}${drawWindow(292, 88, '#5B9BF3')}${drawWindow(248, 136, '#5B9BF3')}
  ${drawDoor(288, '#C9734A')}
  <rect x="140" y="24" width="14" height="32" rx="2" fill="#071A3D"/>
  <path d="M124 68l56-44 56 44v112H124z" fill="#071A3D"/>
  <path d="M118 72l62-49 62 49" fill="none" stroke="#1769E0" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="180" cy="58" r="8" fill="#DBEAFE"/>
  ${drawWindow(146, 84, '#2A55A0')}${drawWindow(192, 84, '#FFC928')}
  ${drawDoor(150, '#1769E0')}
  ${drawLantern(203, 146, 0.7)}
  ${drawBush(-12)}${drawBush(322)}
  <rect y="180" width="360" height="20" fill="#B9C9E5"/>`);

export const tenant = drawBanner(`
  <rect width="360" height="200" fill="#FBF1E2"/>
  <rect y="166" width="360" height="34" fill="#E7CFAE"/>
  <rect y="161" width="360" height="6" fill="#fff"/>
  <path d="M30 140V66a32 32 0 0 1 64 0v74z" fill="#A9CDFB"/>
  <path d="M30 140v-20q18-20 35-5 13-13 29-6v31z" fill="#6FBF98"/>
  <path d="M30 140V66a32 32 0 0 1 64 0v74zM62 34v106M30 84h64" fill="none" stroke="#fff" stroke-width="4"/>
  <rect x="138" y="42" width="44" height="48" rx="3" fill="#fff" stroke="#071A3D" stroke-width="3"/>
  <path d="M145 82l11-18 8 10 4-5 7 13z" fill="#3DA273"/>
  <circle cx="169" cy="56" r="5" fill="#F2B49B"/>
  <path d="M226 0v46" stroke="#071A3D" stroke-width="2"/>
  <circle cx="226" cy="64" r="6" fill="#F2B49B"/>
  <path d="M207 63a19 19 0 0 1 38 0z" fill="#071A3D"/>
  <ellipse cx="178" cy="184" rx="92" ry="10" fill="#fff" opacity=".8"/>
  <rect x="118" y="108" width="120" height="46" rx="13" fill="#1458BF"/>
  <rect x="131" y="120" width="28" height="24" rx="6" fill="#fff" transform="rotate(-8 145 132)"/>
  <rect x="197" y="120" width="28" height="24" rx="6" fill="#F2B49B" transform="rotate(8 211 132)"/>
  <rect x="116" y="142" width="124" height="28" rx="7" fill="#3F87EE"/>
  <rect x="108" y="128" width="17" height="43" rx="8" fill="#1769E0"/>
  <rect x="231" y="128" width="17" height="43" rx="8" fill="#1769E0"/>
  <path d="M124 171l-2 11M232 171l2 11" stroke="#071A3D" stroke-width="3.5" stroke-linecap="round"/>
  <rect x="296" y="144" width="50" height="38" rx="3" fill="#D9A066"/>
  <rect x="302" y="116" width="36" height="28" rx="3" fill="#E5B783"/>
  <path d="M321 144v14M320 116v11" stroke="#FBF1E2" stroke-width="7"/>
  ${drawPlant(273)}`);
