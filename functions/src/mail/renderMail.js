import escapeHtml from 'escape-html';
import { brandColors as colors } from '../../domain/brand.js';
import { BRAND_FONT_FAMILY } from './brand.js';

export const LOGO_CONTENT_ID = 'logo@porchlight';
export const PHOTO_CONTENT_ID = 'photo@porchlight';

// Mail clients ignore most style sheets and layout modes, so this is tables with inline styles.
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0" border="0"';
const WRAP_STYLE = 'overflow-wrap:anywhere;word-break:break-word';

function renderHeader() {
  return `<tr><td style="padding:12px 16px;background:${colors.navy};border-bottom:3px solid ${colors.gold};border-radius:20px 20px 0 0">
<table ${TABLE}><tr>
<td><img src="cid:${LOGO_CONTENT_ID}" width="40" height="40" alt="" style="display:block"></td>
<td style="padding-left:8px;font-size:20px;font-weight:600;color:${colors.onDark}">Porchlight</td>
</tr></table></td></tr>`;
}

function renderParagraph(paragraph) {
  return `<p style="margin:12px 0 0;font-size:16px;line-height:24px;color:${colors.body}">${escapeHtml(paragraph)}</p>`;
}

function renderPhoto() {
  return `<img src="cid:${PHOTO_CONTENT_ID}" width="478" alt="" style="display:block;width:100%;max-height:240px;object-fit:cover;margin:20px 0 0;border-radius:14px">`;
}

function renderDetails(details) {
  const rows = details.map(
    ({ label, value }) => `<tr>
<td valign="top" style="padding:6px 16px 6px 0;font-size:14px;line-height:22px;white-space:nowrap;color:${colors.secondary}">${escapeHtml(label)}</td>
<td width="100%" style="padding:6px 0;font-size:15px;line-height:22px;font-weight:600;color:${colors.heading};${WRAP_STYLE}">${escapeHtml(value)}</td>
</tr>`,
  );
  return `<div style="margin:16px 0 0;padding:10px 16px;background:${colors.tint};border-radius:14px"><table ${TABLE} width="100%">${rows.join('')}</table></div>`;
}

function renderAction({ label, url }) {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:16px 0 0;padding:15px 24px;background:${colors.primary};border-radius:14px;font-size:16px;line-height:22px;font-weight:600;text-align:center;text-decoration:none;color:${colors.onDark}">${escapeHtml(label)}</a>`;
}

/** Renders the HTML part. Every value in `mail` is escaped. */
export function renderMailHtml({ subject, heading, paragraphs, photo, details, action, footer }) {
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:16px 12px;background:${colors.page};font-family:${BRAND_FONT_FAMILY}">
<table ${TABLE} align="center" width="100%" style="max-width:520px;table-layout:fixed">
${renderHeader()}
<tr><td style="padding:20px;background:${colors.card};border:1px solid ${colors.cardBorder};border-top:0;border-radius:0 0 20px 20px;${WRAP_STYLE}">
<h1 style="margin:0;font-size:22px;line-height:29px;font-weight:600;color:${colors.heading}">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('')}
${details ? renderDetails(details) : ''}
${action ? renderAction(action) : ''}
${photo ? renderPhoto() : ''}
</td></tr>
<tr><td style="padding:16px 24px;font-size:13px;line-height:19px;text-align:center;color:${colors.secondary};${WRAP_STYLE}">${escapeHtml(footer)}</td></tr>
</table></body></html>`;
}

export function renderMailText({ heading, paragraphs, details, action, footer }) {
  const blocks = [
    heading,
    ...paragraphs,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    `-- \nPorchlight\n${footer}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
