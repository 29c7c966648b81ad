import { getContrastRatio, getTextColorOn } from '@/utils/contrast';
import { THEMES, VOUCHER_COLORS } from '../tokens';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'surfaceMuted', 'divider'],
  textMuted: ['background', 'surface', 'surfaceMuted', 'divider'],
  onInverse: ['surfaceInverse'],
  onInverseMuted: ['surfaceInverse'],
  onPrimary: ['primary'],
  primaryText: ['background', 'surface', 'primaryTint'],
  success: ['background', 'surface', 'successTint'],
  danger: ['background', 'surface', 'dangerTint'],
};

test.each(Object.entries(THEMES))(
  'every text color of the %s theme is legible on its backgrounds',
  (_name, colors) => {
    const illegiblePairs = Object.entries(TEXT_BACKGROUNDS)
      .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
      .filter(([text, background]) => getContrastRatio(colors[text], colors[background]) < MIN_TEXT_CONTRAST);

    expect(illegiblePairs).toEqual([]);
  },
);

test.each([...Object.values(VOUCHER_COLORS), '#000000', '#FFFFFF', '#757575', '#FF0000'])(
  'text on a voucher of color %s is legible',
  (color) => {
    expect(getContrastRatio(getTextColorOn(color), color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
