import { BLACK, WHITE } from '@/constants/tokens';

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  const readChannel = (offset: number): number => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Black or white, whichever contrasts more; that is at least 4.5:1 on any color. */
export function getTextColorOn(backgroundColor: string): string {
  return getContrastRatio(backgroundColor, WHITE) >= getContrastRatio(backgroundColor, BLACK) ? WHITE : BLACK;
}
