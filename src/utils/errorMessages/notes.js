export const noteErrorMessages = {
  'photos-permission-denied':
    'Porchlight isn’t allowed to add to your photos. You can allow it in your phone’s settings.',
};
