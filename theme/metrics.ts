export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { sm: 8, md: 12, lg: 14, xl: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The padding of a row inside a card. */
export const rowPadding = { paddingVertical: 12, paddingHorizontal: 14 };

/** Returns the style that extends a control of `height` to 44 dp without moving its neighbors. */
export function extendTouchHeight(height: number) {
  const extension = Math.max(0, (MIN_TOUCH_SIZE - height) / 2);
  return { paddingVertical: extension, marginVertical: -extension };
}
