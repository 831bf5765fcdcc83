export { type ColorName, getAvatarColor, type Tone } from './colors';
export * from './metrics';
export * from './ThemeContext';
export * from './typography';
