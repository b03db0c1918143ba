/** Each sentiment's icon and key of the theme's `tones`. */
export const SENTIMENT_STYLES = {
  positive: { icon: 'emoticon-happy-outline', tone: 'green' },
  neutral: { icon: 'emoticon-neutral-outline', tone: 'grey' },
  concern: { icon: 'alert-outline', tone: 'amber' },
};
