const BLACK = '#000000';
const WHITE = '#FFFFFF';

function getLinearChannel(color: string, startIndex: number): number {
  const channel = parseInt(color.slice(startIndex, startIndex + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getRelativeLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) + 0.7152 * getLinearChannel(color, 3) + 0.0722 * getLinearChannel(color, 5)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getRelativeLuminance(firstColor), getRelativeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever has more contrast with `backgroundColor`. */
export function getReadableTextColor(backgroundColor: string): string {
  return getContrastRatio(BLACK, backgroundColor) > getContrastRatio(WHITE, backgroundColor) ? BLACK : WHITE;
}
