export const messageErrorMessages = {
  'not-connected': 'You can only message a person you share an invitation with.',
  'member-deleted': 'This person has deleted their account.',
};
