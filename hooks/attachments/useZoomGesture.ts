import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { ImageSize } from '@/services/native/MediaPicker';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** A translation in dp from the viewport's center, and a scale. */
type Zoom = { x: number; y: number; scale: number };

export function useZoomGesture({ width, height }: ImageSize, aspectRatio: number) {
  const zoom = useSharedValue<Zoom>({ x: 0, y: 0, scale: 1 });
  const contentWidth = Math.min(width, height * aspectRatio);

  /** Keeps the edges of the content from moving into the viewport. */
  const limitTranslation = ({ x, y, scale }: Zoom): Zoom => {
    'worklet';
    const maxX = Math.max(0, contentWidth * scale - width) / 2;
    const maxY = Math.max(0, (contentWidth / aspectRatio) * scale - height) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  };

  /** Scales so that the content under the focal point stays there. */
  const scaleAroundPoint = (requestedScale: number, focalX: number, focalY: number): Zoom => {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    return limitTranslation({
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
      scale,
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleAroundPoint(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      zoom.set(limitTranslation({ x: x + changeX, y: y + changeY, scale }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(scaleAroundPoint(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
