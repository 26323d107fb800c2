import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Exposes its props, and the target of the latest seek as `seekSeconds`. */
export function FakeAudioPlayer({ ref, ...props }) {
  const [seekSeconds, setSeekSeconds] = useState(null);
  useImperativeHandle(ref, () => ({ seekTo: setSeekSeconds }));
  return <View testID="audio-player" seekSeconds={seekSeconds} {...props} />;
}
