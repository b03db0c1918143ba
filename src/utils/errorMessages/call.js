export const callErrorMessages = {
  'call-closed': 'This viewing isn’t live any more.',
  'camera-unavailable':
    'We couldn’t start your camera. Close other apps that use it and try again.',
  'microphone-unavailable': 'We couldn’t start your microphone. End any other call and try again.',
  'camera-flip-failed': 'We couldn’t switch to your other camera.',
  'media-permission-denied': ({ deviceName }) =>
    `Allow the ${deviceName} in your phone’s settings.`,
  'capture-no-video': 'There’s no picture to capture right now. Try again when the video is back.',
  'capture-blank': 'That screenshot came out blank, so we didn’t keep it. Try again.',
  'capture-failed': 'We couldn’t take that screenshot. Try again.',
};
