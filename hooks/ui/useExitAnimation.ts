import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 260;
const SLIDE_DISTANCE = 96;

/**
 * Slides a row away while the rows below close its gap. Unlike Reanimated's `exiting`, this does
 * not also run when FlashList recycles the row. `withTiming` respects reduced motion.
 */
export function useExitAnimation() {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - 2 * progress.get()),
    marginBottom: -height.get() * progress.get(),
    transform: [{ translateX: SLIDE_DISTANCE * progress.get() }],
  }));

  function startAnimation(): Promise<void> {
    progress.set(withTiming(1, { duration: DURATION_MS }));
    return new Promise((resolve) => setTimeout(resolve, DURATION_MS));
  }

  return {
    style,
    onLayout: (event: LayoutChangeEvent) => height.set(event.nativeEvent.layout.height),
    startAnimation,
  };
}
