import { DARK_THEME, LIGHT_THEME, TONE_TOKENS, type ColorToken } from '@/constants/theme';
import { getContrastRatio } from '@/utils/contrast';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const SURFACES: ColorToken[] = ['surfaceBase', 'surfaceRaised', 'surfaceControl'];
const TEXT_TOKENS: ColorToken[] = [
  'textDefault',
  'textMuted',
  'textSubtle',
  'statusPositive',
  'statusWarning',
  'statusCritical',
];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme meets WCAG AA', (_name, { colors, bandColors, bandTints }) => {
  function listFailingPairs(foregrounds: ColorToken[], backgrounds: ColorToken[], minContrast = MIN_TEXT_CONTRAST) {
    return foregrounds.flatMap(foreground =>
      backgrounds
        .filter(background => getContrastRatio(colors[foreground], colors[background]) < minContrast)
        .map(background => `${foreground} on ${background}`)
    );
  }

  it('for every text color on every surface', () => {
    expect(listFailingPairs(TEXT_TOKENS, SURFACES)).toEqual([]);
  });

  it('for text on the inverted surface', () => {
    expect(listFailingPairs(['textInverted'], ['surfaceInverted'])).toEqual([]);
  });

  it.each(Object.entries(TONE_TOKENS))('for text on the %s tint', (_tone, { foreground, background }) => {
    expect(listFailingPairs([foreground, 'textDefault', 'textMuted'], [background])).toEqual([]);
  });

  it('for control outlines on every surface', () => {
    expect(listFailingPairs(['strokeControl'], SURFACES, MIN_GRAPHIC_CONTRAST)).toEqual([]);
  });

  it.each(Object.entries(bandColors))('for the %s band on the base surface', (_band, color) => {
    expect(getContrastRatio(color, colors.surfaceBase)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(['slow', 'delayed', 'severe'] as const)('for the %s band on its tint', band => {
    expect(getContrastRatio(bandColors[band], bandTints[band]!)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(Object.entries(bandTints))('for muted text on the tint of the %s band', (_band, tint) => {
    expect(getContrastRatio(colors.textMuted, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
