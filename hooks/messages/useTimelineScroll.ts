import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isOutboxEntry, type TimelineRow } from '@/services/messages/timelineRows';

const AUTO_SCROLL_THRESHOLD = 80;

/**
 * Keeps the list at its end while the user is within 80 dp of it, and moves there when they send.
 * FlashList's `autoscrollToBottomThreshold` would also scroll for a reaction to an earlier message.
 * `latestRow` is undefined while newer pages remain to be loaded.
 */
export function useTimelineScroll(latestRow: TimelineRow | undefined, initialIndex: number) {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const animated = !useReducedMotion();
  const previousOffset = useRef(0);
  const previousLatestRow = useRef(latestRow);
  // Null until the list has its first layout.
  const [isAutoScrollOn, setIsAutoScrollOn] = useState<boolean | null>(null);

  useEffect(() => {
    const previousRow = previousLatestRow.current;
    previousLatestRow.current = latestRow;
    if (!latestRow || !previousRow || latestRow.item === previousRow.item) return;
    const isOwnNewMessage = isOutboxEntry(latestRow.item) && latestRow.key !== previousRow.key;
    if (isAutoScrollOn || isOwnNewMessage) listRef.current?.scrollToEnd({ animated });
  }, [latestRow, isAutoScrollOn, animated]);

  function handleLoad() {
    const list = listRef.current;
    if (!list) return;
    const visibleEnd = (list.getLayout(initialIndex)?.y ?? 0) + list.getWindowSize().height;
    const distanceToEnd = list.getChildContainerDimensions().height - visibleEnd;
    setIsAutoScrollOn(latestRow !== undefined && distanceToEnd <= AUTO_SCROLL_THRESHOLD);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Only an upward scroll ends the auto-scroll, because a scroll to a tall message starts far from it.
    if (distanceToEnd <= AUTO_SCROLL_THRESHOLD) setIsAutoScrollOn(latestRow !== undefined);
    else if (contentOffset.y < previousOffset.current) setIsAutoScrollOn(false);
    previousOffset.current = contentOffset.y;
  }

  /** The keyboard and a growing composer shrink the list. */
  function handleLayout() {
    if (isAutoScrollOn) listRef.current?.scrollToEnd({ animated: false });
  }

  return {
    isAwayFromEnd: isAutoScrollOn === false,
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated }),
    listProps: { ref: listRef, onLoad: handleLoad, onScroll: handleScroll, onLayout: handleLayout },
  };
}
