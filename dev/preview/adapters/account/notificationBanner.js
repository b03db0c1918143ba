import { colors, fonts, radii, shadows } from '../../../../src/theme/index.js';

const BANNER_DURATION_MS = 10_000;

const BANNER_STYLE = {
  position: 'fixed',
  top: '12px',
  left: '50%',
  zIndex: 10_000,
  width: 'min(360px, calc(100% - 24px))',
  padding: '12px 16px',
  transform: 'translateX(-50%)',
  border: 'none',
  borderRadius: `${radii.card}px`,
  background: colors.navy,
  color: colors.onDark,
  font: `14px/20px ${fonts.regular}`,
  textAlign: 'left',
  cursor: 'pointer',
  ...shadows.raised,
};

/** Stands in for the banner that a phone's operating system shows for a notification. */
export function showNotificationBanner({ title, body }, onTap) {
  const heading = document.createElement('div');
  heading.textContent = title;
  heading.style.fontFamily = fonts.semibold;

  const banner = document.createElement('button');
  Object.assign(banner.style, BANNER_STYLE);
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
