import { drawLantern } from './parts.js';

export const logo = `<svg viewBox="0 0 48 48">
  <rect width="48" height="48" rx="12" fill="#071A3D"/>
  <path d="M10 37.5V19a8.5 8.5 0 0 1 17 0v18.5z" fill="#1769E0" stroke="#fff" stroke-width="2.5" stroke-linejoin="round"/>
  <circle cx="22.5" cy="26.5" r="1.4" fill="#fff"/>
  ${drawLantern(36.5, 20, 0.46)}
</svg>`;
