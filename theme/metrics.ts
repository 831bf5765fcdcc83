export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { sm: 8, md: 12, lg: 14, xl: 20, round: 999 };

export const MIN_TOUCH_SIZE = 44;

/** The padding of a row inside a card. */
export const rowPadding = { paddingVertical: 12, paddingHorizontal: 14 };
