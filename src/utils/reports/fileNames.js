import { format } from 'date-fns/format';

/** Two parts of four-byte characters still fit the 255-byte limit of a file name. */
const TITLE_MAX_CHARACTER_COUNT = 36;
const NAME_MAX_CHARACTER_COUNT = 16;
/** Path separators, characters that Windows or FAT reserve, and control or direction codes. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

function sanitizePart(text, maxCharacterCount) {
  const safeText = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  return Array.from(safeText).slice(0, maxCharacterCount).join('').trim();
}

/** `Viewing report - Mews house - 2027-01-14.pdf`. The host's copy also names the tenant. */
export function createReportFileName(report, { isHost }) {
  const parts = [
    'Viewing report',
    sanitizePart(report.property.title, TITLE_MAX_CHARACTER_COUNT),
    isHost && sanitizePart(report.tenant.displayName, NAME_MAX_CHARACTER_COUNT),
    format(report.viewedAt, 'yyyy-MM-dd'),
  ];
  return `${parts.filter(Boolean).join(' - ')}.pdf`;
}

/** `fileName`, or `name (2).pdf` and so on when `usedNames` contains it. */
export function getUnusedFileName(fileName, usedNames) {
  let unusedName = fileName;
  for (let copyNumber = 2; usedNames.includes(unusedName); copyNumber += 1) {
    unusedName = fileName.replace(/\.pdf$/, ` (${copyNumber}).pdf`);
  }
  return unusedName;
}
