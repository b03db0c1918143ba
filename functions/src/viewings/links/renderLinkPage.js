import escapeHtml from 'escape-html';
import { brandColors as colors } from '../../../domain/brand.js';
import { BRAND_FONT_FAMILY } from '../../mail/brand.js';

const STYLE_SHEET = `
* { box-sizing: border-box; margin: 0; }
body { min-height: 100vh; padding: 0 16px 32px; font: 16px/23px ${BRAND_FONT_FAMILY}; color: ${colors.body};
  background: linear-gradient(${colors.navy} 300px, ${colors.gold} 300px 303px, ${colors.page} 303px); }
header, main { max-width: 440px; margin: 0 auto; }
header { display: flex; flex-direction: column; align-items: center; gap: 4px; padding: 56px 0 36px;
  font-size: 22px; line-height: 29px; font-weight: 600; color: ${colors.onDark}; }
main { padding: 24px; background: ${colors.card}; border: 1px solid ${colors.cardBorder}; border-radius: 20px; }
h1 { margin-bottom: 8px; font-size: 26px; line-height: 33px; font-weight: 600; color: ${colors.heading}; }
h2 { margin-top: 24px; padding-top: 20px; border-top: 1px solid ${colors.cardBorder}; font-size: 17px;
  font-weight: 600; color: ${colors.heading}; }
a { display: block; margin-top: 20px; padding: 15px; border-radius: 14px; background: ${colors.primary};
  font-weight: 600; text-align: center; text-decoration: none; color: ${colors.onDark}; }
a:active { opacity: 0.7; }
ol { padding: 0; list-style: none; counter-reset: step; }
li { display: flex; align-items: center; gap: 12px; margin-top: 12px; font-size: 15px; counter-increment: step; }
li::before { content: counter(step); flex: none; width: 2.125em; border-radius: 50%; background: ${colors.tint};
  font-weight: 600; line-height: 2.125em; text-align: center; color: ${colors.primary}; }`;

function renderInviteContent(deepLink) {
  return `<h1>Open your invitation</h1>
<p>See the home and the time, and give your answer, in the Porchlight app.</p>
<a href="${escapeHtml(deepLink)}">Open in Porchlight</a>
<h2>New to Porchlight?</h2>
<ol>
<li>Install Porchlight from your phone’s app store.</li>
<li>Open this link again on your phone.</li>
<li>Sign up with the address that was invited.</li>
</ol>`;
}

function renderAppContent(deepLink) {
  return `<h1>Continue in the app</h1>
<p>Your viewings, reports and messages are in Porchlight on your phone.</p>
<a href="${escapeHtml(deepLink)}">Open Porchlight</a>`;
}

const CONTENT_RENDERERS = { invite: renderInviteContent, app: renderAppContent };

const NOT_FOUND_CONTENT = `<h1>This link doesn’t work</h1>
<p>Part of it may be missing. Go back to the e-mail and tap its button, or open Porchlight and look under Viewings.</p>`;

/** The page reads no document, so it is the same for every invite. A null `target` is a 404. */
export function renderLinkPage({ target, logo }) {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="${colors.navy}"><title>Porchlight</title><style>${STYLE_SHEET}</style></head>
<body><header><img src="data:image/png;base64,${logo.toString('base64')}" width="64" height="64" alt="">Porchlight</header>
<main>${target ? CONTENT_RENDERERS[target.kind](target.deepLink) : NOT_FOUND_CONTENT}</main></body></html>`;
}
