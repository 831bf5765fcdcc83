import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, rowPadding, spacing } from '@/theme';

// The screen's gutter, and the part of the card's padding that `MonthGrid` leaves.
const GRID_INSET = spacing.lg + rowPadding.paddingHorizontal - spacing.sm;
const MIN_WIDTH_WITH_GUTTERS = 7 * MIN_TOUCH_SIZE + 2 * GRID_INSET;

/** Extends the card of a `MonthGrid` over the gutters where a day would be narrower than 44 dp. */
export function useMonthCardStyle(): ViewStyle | undefined {
  return useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS ? styles.fullWidth : undefined;
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0 },
});
