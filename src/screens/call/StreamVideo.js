import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices.js';

/** Fills its parent with a media stream. Takes `stream`, `isMirrored` and `isOverlay`. */
export function StreamVideo(videoProps) {
  const { VideoView } = useServices().adapters;
  return <VideoView style={StyleSheet.absoluteFill} {...videoProps} />;
}
