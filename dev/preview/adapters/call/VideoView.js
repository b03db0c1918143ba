import { useEffect, useRef } from 'react';
import { View } from 'react-native';

const VIDEO_STYLE = { width: '100%', height: '100%', objectFit: 'cover' };

export function VideoView({ stream, isMirrored = false, style, 'aria-label': label }) {
  const videoRef = useRef(null);

  useEffect(() => {
    videoRef.current.srcObject = stream;
  }, [stream]);

  return (
    <View role="img" aria-label={label} style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        style={{ ...VIDEO_STYLE, transform: isMirrored ? 'scaleX(-1)' : 'none' }}
      />
    </View>
  );
}
