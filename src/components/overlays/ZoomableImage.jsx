import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../providers/ThemeProvider';
import { RemoteImage } from '../content/RemoteImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that a view of `length`, enlarged by `scale`, still covers its frame. */
function clampOffset(offset, length, scale) {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** One page of ImageViewer, `size` large. Pinching or a double tap zooms, and dragging moves a zoomed image. */
export function ZoomableImage({ url, label, size, isZoomed, onZoomChange }) {
  const { colors } = useTheme();
  const { width, height } = size;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function setOffset(x, y) {
    'worklet';
    offsetX.set(clampOffset(x, width, scale.get()));
    offsetY.set(clampOffset(y, height, scale.get()));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      setOffset(offsetX.get(), offsetY.get());
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setOffset(offsetX.get() + changeX, offsetY.get() + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
      offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
      scheduleOnRN(onZoomChange, nextScale > 1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const imageProps = {
    url,
    resizeMode: 'contain',
    style: [StyleSheet.absoluteFill, { backgroundColor: colors.transparent }],
  };
  // The feed variant is usually cached. The full one costs several times as much data, so it loads only on zoom.
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.frame, size]}>
        <Animated.View style={[size, zoomStyle]}>
          <RemoteImage variant="feed" label={label} {...imageProps} />
          {isZoomed ? <RemoteImage variant="full" {...imageProps} /> : null}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
