export const accountErrorMessages = {
  'recent-sign-in-required': 'That took too long. Enter your password and try again.',
};
