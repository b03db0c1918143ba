const NOTES_AVAILABLE_MESSAGE = 'You can keep commenting and answering questions.';

const RECONNECTING_MESSAGE = {
  title: 'Reconnecting…',
  message: 'Anything you add now is sent once you’re back.',
};

function getHostMessage({ isCameraOn, cameraStream }) {
  if (cameraStream) return null;
  if (isCameraOn) return { title: 'Starting your camera…' };
  const message = 'Turn it on to show the home.';
  return { icon: 'video-off-outline', title: 'Your camera is off', message };
}

function getTenantMessage({ status, host, hostName }) {
  if (status === 'connecting' || host?.linkStatus === 'connecting') {
    return { title: `Connecting to ${hostName}…` };
  }
  if (!host) {
    const title = `${hostName} has stepped away`;
    return { icon: 'account-clock-outline', title, message: NOTES_AVAILABLE_MESSAGE };
  }
  if (host.linkStatus === 'interrupted') {
    return {
      icon: 'wifi-off',
      title: `${hostName}’s connection dropped`,
      message: NOTES_AVAILABLE_MESSAGE,
    };
  }
  if (host.videoStream) return null;
  return {
    icon: 'video-off-outline',
    title: `${hostName}’s camera is off`,
    message: NOTES_AVAILABLE_MESSAGE,
  };
}

/** What stands in for the live picture, or null. A message without an `icon` is in progress. */
export function getStageMessage({ isHost, status, host, hostName, media }) {
  if (status === 'reconnecting') return RECONNECTING_MESSAGE;
  return isHost ? getHostMessage(media) : getTenantMessage({ status, host, hostName });
}
