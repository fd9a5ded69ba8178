import { hex as getContrastRatio } from 'wcag-contrast';

import { BUTTON_COLORS } from './button';
import { DARK_THEME, LIGHT_THEME, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: 'background' })),
  ...TEXT_COLORS.map((foreground) => ({ foreground, background: 'surface' })),
  ...Object.values(BUTTON_COLORS),
  ...Object.values(TONES),
  // A Done card.
  { foreground: 'text', background: 'successContainer' },
  { foreground: 'textSecondary', background: 'successContainer' },
  // The snackbar.
  { foreground: 'background', background: 'text' },
  { foreground: 'accentInverse', background: 'text' },
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_, { colors }) => {
  test.each(COLOR_PAIRS)('$foreground on $background has a contrast of 4.5', (pair) => {
    const ratio = getContrastRatio(colors[pair.foreground], colors[pair.background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
