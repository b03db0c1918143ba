/** The app's theme values, repeated for e-mail and web pages because only functions/ is deployed. */
export const brandColors = {
  page: '#F6F8FC',
  card: '#FFFFFF',
  tint: '#EEF5FF',
  heading: '#0E1C36',
  body: '#33415C',
  secondary: '#586A86',
  cardBorder: '#DDE4EF',
  primary: '#1769E0',
  navy: '#071A3D',
  gold: '#FFC928',
  onDark: '#FFFFFF',
  secondaryOnDark: '#B9C9E5',
};

export const BRAND_FONT_FAMILY =
  "Inter, -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

export const LOGO_URL = new URL('./logo.png', import.meta.url);
