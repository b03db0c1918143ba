/** What the simulated front camera shows. It is a little wider than the frame, so it sways. */
export const PORTRAIT_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="750" height="1280" viewBox="0 0 750 1280">
  <rect width="750" height="1280" fill="#D5E0F0"/>
  <rect x="-20" y="250" width="190" height="330" rx="12" fill="#F6F8FC"/>
  <path d="M80 250v330M-20 415h190" stroke="#D5E0F0" stroke-width="10"/>
  <rect x="570" y="500" width="200" height="14" rx="7" fill="#A9B9D6"/>
  <path d="M622 440h64l-8 60h-48z" fill="#C9744D"/>
  <g fill="#3E9B72">
    <ellipse cx="654" cy="385" rx="15" ry="52"/>
    <ellipse cx="622" cy="405" rx="13" ry="42" transform="rotate(-32 622 405)"/>
    <ellipse cx="686" cy="405" rx="13" ry="42" transform="rotate(32 686 405)"/>
  </g>
  <path d="M205 600c0-260 340-260 340 0l14 200c0 40-368 40-368 0z" fill="#2E211D"/>
  <path d="M70 1280c0-340 110-430 305-430s305 90 305 430z" fill="#1F4FA3"/>
  <path d="M322 760h106v96c0 62-106 62-106 0z" fill="#C4825C"/>
  <ellipse cx="375" cy="650" rx="128" ry="160" fill="#D8986F"/>
  <path d="M240 630c-10-210 280-210 270 0-60-10-130-50-165-100-20 45-55 85-105 100z" fill="#2E211D"/>
  <g fill="#2E211D"><circle cx="325" cy="662" r="10"/><circle cx="425" cy="662" r="10"/></g>
  <g fill="none" stroke-width="7" stroke-linecap="round">
    <path d="M375 680l-10 36h18" stroke="#B8744E"/>
    <path d="M338 746c22 22 52 22 74 0" stroke="#8C3B32"/>
  </g>
</svg>`;
