import { hex as getContrastRatio } from 'wcag-contrast';

import { AVATAR_COLORS, type ColorName, darkColors, lightColors } from '@/theme/colors';

const WCAG_AA_RATIO = 4.5;
const SURFACES: ColorName[] = ['background', 'card', 'fill'];

// A highlighted message is on `warningTint`, and a selected date on `accentTint`.
const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['heading', [...SURFACES, 'accentTint', 'warningTint']],
  ['body', [...SURFACES, 'accentTint', 'warningTint']],
  ['secondary', [...SURFACES, 'accentTint', 'warningTint', 'secondaryTint']],
  ['accent', [...SURFACES, 'accentTint', 'warningTint']],
  ['duty', [...SURFACES, 'dutyTint']],
  ['success', [...SURFACES, 'successTint']],
  ['warning', [...SURFACES, 'warningTint']],
  ['danger', [...SURFACES, 'dangerTint']],
  ['onAccent', ['accent', 'success', 'secondary']],
];

const COLOR_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme', (_scheme, colors) => {
  test.each(COLOR_PAIRS)('$text text on $background meets WCAG AA', ({ text, background }) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });
});

test.each(AVATAR_COLORS)('white initials on %s meet WCAG AA', (background) => {
  expect(getContrastRatio(lightColors.white, background)).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
});
