export const lightColors = {
  background: '#f6f6f9',
  card: '#ffffff',
  fill: '#ebebf0',
  border: '#e2e1e7',
  heading: '#221f26',
  body: '#363339',
  secondary: '#67636e',
  accent: '#0869c9',
  accentTint: '#e2effc',
  onAccent: '#ffffff',
  duty: '#6740d4',
  dutyTint: '#eee9fd',
  success: '#1c7535',
  successTint: '#e1f4e5',
  warning: '#8a5700',
  warningTint: '#fdf0d3',
  warningChart: '#e7b04a',
  danger: '#bf2c2c',
  dangerTint: '#fce7e7',
  secondaryTint: '#ebebf0',
  backdrop: '#00000088',
  shadow: '#00000026',
  // For content over photos, the camera and avatars, which do not follow the color scheme.
  white: '#ffffff',
  black: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A color that has a matching `<tone>Tint` background. */
export type Tone = 'accent' | 'duty' | 'success' | 'warning' | 'danger' | 'secondary';

export const darkColors: Colors = {
  ...lightColors,
  background: '#1d1a21',
  card: '#29232c',
  fill: '#362e3b',
  border: '#3d3443',
  heading: '#f8f7fa',
  body: '#ebe7ee',
  secondary: '#ab9fb6',
  accent: '#5fb4fb',
  accentTint: '#1c3450',
  onAccent: '#0b1b2b',
  duty: '#bba5ff',
  dutyTint: '#352b57',
  success: '#6fd387',
  successTint: '#1e3826',
  warning: '#f0bd5b',
  warningTint: '#40311a',
  danger: '#ff8d8d',
  dangerTint: '#48232a',
  secondaryTint: '#362e3b',
  backdrop: '#000000aa',
  shadow: '#00000066',
};

export const AVATAR_COLORS = [
  '#4470cf',
  '#1f8060',
  '#22808a',
  '#7c57d6',
  '#c23f7e',
  '#b05a26',
  '#5f6f8a',
  '#a3479f',
];

export function getAvatarColor(userId: string): string | undefined {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length];
}
