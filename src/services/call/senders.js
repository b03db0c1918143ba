async function applyVideoProfile(sender, { maxBitrate, maxFramerate, shortEdgePx }) {
  const { width, height } = sender.track.getSettings();
  // react-native-webrtc serialises through methods of this object, so it is mutated, not copied.
  const parameters = sender.getParameters();
  const [encoding] = parameters.encodings;
  encoding.maxBitrate = maxBitrate;
  encoding.maxFramerate = maxFramerate;
  encoding.scaleResolutionDownBy = Math.max(1, Math.min(width, height) / shortEdgePx || 1);
  // Detail matters more than motion when someone inspects a room.
  parameters.degradationPreference = 'maintain-resolution';
  await sender.setParameters(parameters);
}

/**
 * Makes a connection send the given tracks, which may be null. Tracks are replaced on existing
 * transceivers, so a toggle needs no renegotiation.
 */
export async function updateSenders(connection, { audioTrack, videoTrack, videoProfile }) {
  for (const { sender, receiver } of connection.getTransceivers()) {
    const track = receiver.track.kind === 'audio' ? audioTrack : videoTrack;
    if (sender.track !== track) await sender.replaceTrack(track);
    if (sender.track?.kind === 'video') await applyVideoProfile(sender, videoProfile);
  }
}
