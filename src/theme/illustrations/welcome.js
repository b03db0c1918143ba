import { fonts } from '../index.js';
import { drawLantern } from './parts.js';

// The outer houses and the ground extend past the viewBox, to fill a frame that is wider than it.
export const welcome = `<svg viewBox="0 0 390 380">
  <path d="M-30 219l64-49 30 24v150h-94zM330 176l40-30 64 48v150H330z" fill="#0B2249"/>
  <rect x="62" y="58" width="22" height="52" rx="2" fill="#16356E"/>
  <path d="M34 132l92-72 92 72v212H34z" fill="#16356E"/>
  <path d="M24 139L126 59l102 80" fill="none" stroke="#2A55A0" stroke-width="9" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="126" cy="108" r="11" fill="#071A3D"/>
  <path d="M115 108h22M126 97v22" stroke="#16356E" stroke-width="2.5"/>
  <rect x="62" y="146" width="34" height="46" rx="4" fill="#071A3D"/>
  <path d="M79 146v46M62 169h34" stroke="#16356E" stroke-width="2.5"/>
  <rect x="132" y="146" width="34" height="46" rx="4" fill="#FFC928"/>
  <path d="M149 146v46M132 169h34" stroke="#16356E" stroke-width="2.5"/>
  <circle cx="146" cy="248" r="36" fill="#7FB0F5" opacity=".1"/>
  <circle cx="146" cy="248" r="25" fill="#7FB0F5" opacity=".14"/>
  <path d="M60 336v-80a28 28 0 0 1 56 0v80z" fill="#1769E0" stroke="#fff" stroke-width="4"/>
  <path d="M72 258a16 16 0 0 1 32 0z" fill="#DBEAFE"/>
  <rect x="72" y="270" width="32" height="52" rx="3" fill="none" stroke="#5B9BF3" stroke-width="2"/>
  <circle cx="109" cy="292" r="2.5" fill="#fff"/>
  ${drawLantern(146, 248, 1)}
  <rect x="50" y="334" width="76" height="10" rx="2" fill="#B9C9E5"/>
  <path d="M134 344a15 15 0 0 1 9-27 19 19 0 0 1 36 2 14 14 0 0 1 6 25z" fill="#0F7A4D"/>
  <path d="M-400 345H790" stroke="#2A55A0" stroke-width="2"/>
  <rect x="186" y="28" width="172" height="328" rx="30" fill="#020817" stroke="#B9C9E5" stroke-width="3"/>
  <clipPath id="phone-clip"><rect x="194" y="36" width="156" height="312" rx="23"/>
  </clipPath>
  <g clip-path="url(#phone-clip)"><rect x="194" y="36" width="156" height="312" fill="#EEF5FF"/>
  <rect x="194" y="250" width="156" height="100" fill="#E7CFAE"/>
  <rect x="194" y="245" width="156" height="6" fill="#fff"/>
  <path d="M212 180v-62a29 29 0 0 1 58 0v62z" fill="#A9CDFB"/>
  <path d="M212 180v-16q16-18 32-4 12-12 26-6v26z" fill="#6FBF98"/>
  <path d="M212 180v-62a29 29 0 0 1 58 0v62zM241 89v91M212 132h58" fill="none" stroke="#fff" stroke-width="4"/>
  <path d="M311 36v62" stroke="#071A3D" stroke-width="2"/>
  <circle cx="311" cy="116" r="6" fill="#F2B49B"/>
  <path d="M292 115a19 19 0 0 1 38 0z" fill="#071A3D"/>
  <ellipse cx="262" cy="274" rx="62" ry="11" fill="#fff" opacity=".8"/>
  <rect x="212" y="198" width="88" height="44" rx="12" fill="#1458BF"/>
  <rect x="222" y="210" width="24" height="22" rx="6" fill="#fff" transform="rotate(-8 234 221)"/>
  <rect x="266" y="211" width="24" height="21" rx="6" fill="#F2B49B" transform="rotate(8 278 221)"/>
  <rect x="210" y="230" width="92" height="26" rx="7" fill="#3F87EE"/>
  <rect x="203" y="218" width="15" height="39" rx="7" fill="#1769E0"/>
  <rect x="294" y="218" width="15" height="39" rx="7" fill="#1769E0"/>
  <path d="M216 257l-2 10M296 257l2 10" stroke="#071A3D" stroke-width="3.5" stroke-linecap="round"/>
  <path d="M330 242c-9-18-8-40 1-58 8 20 7 40-1 58z" fill="#0F7A4D"/>
  <path d="M329 242c-12-9-17-24-15-38 11 9 16 23 15 38zM331 242c0-16 5-28 15-35 2 14-4 27-15 35z" fill="#3DA273"/>
  <path d="M319 240h22l-3 24h-16z" fill="#C9734A"/>
  <rect x="194" y="294" width="156" height="56" fill="#071A3D"/>
  <circle cx="272" cy="320" r="17" fill="none" stroke="#fff" stroke-width="2.5"/>
  <circle cx="272" cy="320" r="12" fill="#fff"/>
  <circle cx="227" cy="320" r="14" fill="#1E3A6E"/>
  <circle cx="317" cy="320" r="14" fill="#1E3A6E"/>
  <rect x="224" y="312" width="6" height="11" rx="3" fill="#fff"/>
  <path d="M221 320a6 6 0 0 0 12 0M227 326v3" fill="none" stroke="#fff" stroke-width="1.5"/>
  <path d="M311 314h12a1 1 0 0 1 1 1v8a1 1 0 0 1-1 1h-9l-4 4v-13a1 1 0 0 1 1-1z" fill="#fff"/>
  <rect x="204" y="48" width="56" height="24" rx="12" fill="#C4281C"/>
  <circle cx="216" cy="60" r="3.5" fill="#fff"/>
  <text x="224" y="64.5" font-size="13" font-family="${fonts.semibold}" fill="#fff">Live</text>
  </g>
  <path d="M299 140h64a15 15 0 0 1 0 30h-75a4 4 0 0 1-4-4v-11a15 15 0 0 1 15-15z" fill="#fff" stroke="#C5D0E2"/>
  <text x="331" y="159.5" text-anchor="middle" font-size="13" font-family="${fonts.semibold}" fill="#0E1C36">Great light</text>
</svg>`;
