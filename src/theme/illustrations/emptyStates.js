import { fonts } from '../index.js';
import { drawBush, drawLantern, drawPlant, drawScene } from './parts.js';

export const properties = drawScene(`
  <rect x="82" y="42" width="16" height="36" rx="2" fill="#071A3D"/>
  <path d="M66 92l64-52 64 52v88H66z" fill="#071A3D"/>
  <path d="M56 99l74-60 74 60" fill="none" stroke="#1769E0" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="130" cy="80" r="10" fill="#DBEAFE"/>
  <path d="M120 80h20M130 70v20" stroke="#071A3D" stroke-width="2"/>
  <circle cx="163" cy="128" r="20" fill="#CFE1FB" opacity=".14"/>
  <path d="M98 180v-50a20 20 0 0 1 40 0v50" fill="#1769E0" stroke="#fff" stroke-width="3.5"/>
  <circle cx="130" cy="152" r="2.5" fill="#fff"/>
  ${drawLantern(163, 128, 0.75)}
  ${drawBush(38)}
  <path d="M235 180v-34" stroke="#071A3D" stroke-width="3"/>
  <rect x="208" y="126" width="54" height="28" rx="6" fill="#fff" stroke="#071A3D" stroke-width="2.5"/>
  <text x="235" y="144.5" text-anchor="middle" font-family="${fonts.bold}" font-size="13" fill="#071A3D">To let</text>`);

export const viewings = drawScene(`
  <rect x="86" y="22" width="88" height="158" rx="16" fill="#071A3D"/>
  <rect x="92" y="28" width="76" height="146" rx="11" fill="#fff"/>
  <path d="M92 128h76v20H92z" fill="#E7CFAE"/>
  <path d="M114 96V72a16 16 0 0 1 32 0v24z" fill="#A9CDFB"/>
  <path d="M130 56v40M114 78h32" stroke="#fff" stroke-width="2.5"/>
  <rect x="105" y="104" width="50" height="22" rx="7" fill="#1458BF"/>
  <rect x="100" y="117" width="60" height="17" rx="6" fill="#3F87EE"/>
  <rect x="111" y="108" width="13" height="12" rx="3" fill="#F2B49B"/>
  <path d="M92 146h76v17a11 11 0 0 1-11 11h-54a11 11 0 0 1-11-11z" fill="#16356E"/>
  <circle cx="130" cy="160" r="8" fill="#fff"/>
  <circle cx="107" cy="160" r="5" fill="#5B9BF3"/>
  <circle cx="153" cy="160" r="5" fill="#5B9BF3"/>
  <rect x="158" y="44" width="54" height="24" rx="12" fill="#C4281C"/>
  <circle cx="171" cy="56" r="3.5" fill="#fff"/>
  <text x="178" y="60.5" font-family="${fonts.semibold}" font-size="13" fill="#fff">Live</text>
  ${drawBush(32)}
  ${drawPlant(208)}`);

export const reports = drawScene(`
  <rect x="66" y="48" width="92" height="126" rx="8" fill="#B9D3F9" transform="rotate(-9 112 111)"/>
  <rect x="88" y="30" width="104" height="149" rx="9" fill="#fff" stroke="#071A3D" stroke-width="3"/>
  <path d="M88 54V39a9 9 0 0 1 9-9h86a9 9 0 0 1 9 9v15z" fill="#071A3D"/>
  ${drawLantern(102, 42, 0.42)}
  <rect x="98" y="64" width="84" height="44" rx="5" fill="#A9CDFB"/>
  <path d="M122 108V88l18-14 18 14v20z" fill="#1769E0"/>
  <path d="M135 108V97a5 5 0 0 1 10 0v11z" fill="#fff"/>
  <circle cx="103" cy="123" r="5" fill="#3DA273"/>
  <circle cx="103" cy="141" r="5" fill="#3DA273"/>
  <circle cx="103" cy="159" r="5" fill="#C9734A"/>
  <path d="M116 123h62M116 141h44M116 159h52" stroke="#B9C9E5" stroke-width="5" stroke-linecap="round"/>
  <circle cx="198" cy="140" r="24" fill="#071A3D" stroke="#fff" stroke-width="4"/>
  <path d="M198 127l4 8.5 9 1.2-6.6 6.4 1.6 9.2-8-4.4-8 4.4 1.6-9.2-6.6-6.4 9-1.2z" fill="#FFC928"/>
  ${drawBush(22)}`);

export const messages = drawScene(`
  <path d="M60 40h92a18 18 0 0 1 18 18v26a18 18 0 0 1-18 18H78l-22 18v-19a18 18 0 0 1-14-17V58a18 18 0 0 1 18-18z" fill="#071A3D"/>
  ${drawLantern(68, 71, 0.8)}
  <path d="M92 63h58M92 79h38" stroke="#B9C9E5" stroke-width="6" stroke-linecap="round"/>
  <path d="M130 94h72a18 18 0 0 1 18 18v18a18 18 0 0 1-14 17v19l-22-18h-54a18 18 0 0 1-18-18v-18a18 18 0 0 1 18-18z" fill="#1769E0" stroke="#fff" stroke-width="3.5" stroke-linejoin="round"/>
  <circle cx="146" cy="121" r="6" fill="#fff"/>
  <circle cx="166" cy="121" r="6" fill="#fff"/>
  <circle cx="186" cy="121" r="6" fill="#fff"/>
  ${drawBush(40)}`);

export const questions = drawScene(`
  <rect x="76" y="34" width="108" height="146" rx="12" fill="#071A3D"/>
  <rect x="85" y="46" width="90" height="125" rx="6" fill="#fff"/>
  <rect x="108" y="26" width="44" height="26" rx="8" fill="#1769E0"/>
  <circle cx="130" cy="36" r="4" fill="#fff"/>
  <circle cx="104" cy="76" r="9" fill="#3DA273"/>
  <circle cx="104" cy="108" r="9" fill="#3DA273"/>
  <circle cx="104" cy="140" r="8" fill="none" stroke="#7F8DA6" stroke-width="2.5"/>
  <path d="M100 76l3 3 5-6M100 108l3 3 5-6" fill="none" stroke="#fff" stroke-width="2.5" stroke-linecap="round" stroke-linejoin="round"/>
  <path d="M122 76h42M122 108h32M122 140h38" stroke="#B9C9E5" stroke-width="6" stroke-linecap="round"/>
  ${drawBush(24)}
  ${drawPlant(212)}`);

export const invite = drawScene(`
  <path d="M60 98l70-52 70 52v70H60z" fill="#1458BF"/>
  <rect x="78" y="38" width="104" height="112" rx="9" fill="#071A3D"/>
  <path d="M102 116V76a17 17 0 0 1 34 0v40z" fill="#1769E0" stroke="#fff" stroke-width="3"/>
  <circle cx="129" cy="94" r="2" fill="#fff"/>
  ${drawLantern(157, 76, 0.7)}
  <path d="M60 98l70 44 70-44v72a10 10 0 0 1-10 10H70a10 10 0 0 1-10-10z" fill="#3F87EE"/>
  <path d="M63 177l67-50 67 50a10 10 0 0 1-7 3H70a10 10 0 0 1-7-3z" fill="#1769E0"/>
  ${drawBush(14)}
  ${drawPlant(224)}`);
