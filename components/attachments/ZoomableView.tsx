import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from '@/hooks/attachments/useZoomGesture';

/** Fits content of `aspectRatio` into the available space, with pinch, pan and double-tap zoom. */
export function ZoomableView({
  aspectRatio,
  children,
}: PropsWithChildren<{ aspectRatio: number }>) {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, zoomStyle } = useZoomGesture(viewport, aspectRatio);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
