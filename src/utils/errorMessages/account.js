export const accountErrorMessages = {
  'incorrect-password': 'That isn’t your password. Check it and try again.',
  'recent-sign-in-required': 'That took too long. Enter your password and try again.',
};
