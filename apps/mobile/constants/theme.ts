import type { ConnectionLabel, DelayBand } from '@pylon/core';

const LIGHT_COLORS = {
  surfaceBase: '#FFFFFF',
  surfaceRaised: '#F4F4F5',
  surfaceControl: '#E4E4E7',
  surfaceInverted: '#18181B',
  strokeDivider: '#D4D4D8',
  strokeCard: '#D4D4D8',
  strokeControl: '#7C7C85',
  textDefault: '#000000',
  textMuted: '#52525B',
  textSubtle: '#62626B',
  textInverted: '#FFFFFF',
  statusPositive: '#046C4E',
  statusWarning: '#854D0E',
  statusCritical: '#B91C1C',
  tintPositive: '#DBF4EC',
  tintWarning: '#FEF0DA',
  tintCritical: '#FDE3E3',
  switchThumb: '#FFFFFF',
  backdrop: '#00000066',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  bandColors: Record<DelayBand, string>;
  /** The backgrounds of the segments that are slower than normal. */
  bandTints: Partial<Record<DelayBand, string>>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  bandColors: { normal: '#059669', slow: '#B58105', delayed: '#EA580C', severe: '#991B1B', nodata: '#7C7C85' },
  bandTints: { slow: '#FEF7CD', delayed: '#FFEAD5', severe: '#FDD5D5' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    surfaceBase: '#18181B',
    surfaceRaised: '#1D1D1F',
    surfaceControl: '#29292D',
    surfaceInverted: '#FFFFFF',
    strokeDivider: '#2C2C30',
    strokeCard: '#3A3A3F',
    strokeControl: '#7C7C85',
    textDefault: '#FFFFFF',
    textMuted: '#A1A1AA',
    textSubtle: '#93939C',
    textInverted: '#18181B',
    statusPositive: '#10B981',
    statusWarning: '#F59E0B',
    statusCritical: '#F87171',
    tintPositive: '#17302A',
    tintWarning: '#392C19',
    tintCritical: '#381F21',
    switchThumb: '#FFFFFF',
    backdrop: '#000000A6',
  },
  bandColors: { normal: '#10B981', slow: '#FACC15', delayed: '#FB923C', severe: '#EF4444', nodata: '#7C7C85' },
  bandTints: { slow: '#38311A', delayed: '#412B1C', severe: '#4A1F22' },
};

export type Tone = 'neutral' | 'positive' | 'warning' | 'critical';

export const TONE_TOKENS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceControl' },
  positive: { foreground: 'statusPositive', background: 'tintPositive' },
  warning: { foreground: 'statusWarning', background: 'tintWarning' },
  critical: { foreground: 'statusCritical', background: 'tintCritical' },
};

export const CONNECTION_TONES: Record<ConnectionLabel, Tone> = {
  walk: 'positive',
  hurry: 'warning',
  'may miss': 'critical',
};

export const TYPE_SCALE = {
  clock: { fontSize: 36, lineHeight: 42, fontWeight: '700' },
  countdown: { fontSize: 32, lineHeight: 36, fontWeight: '700' },
  tabTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  screenTitle: { fontSize: 22, lineHeight: 27, fontWeight: '700' },
  sectionTitle: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  rowTitle: { fontSize: 18, lineHeight: 23, fontWeight: '600' },
  button: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  setting: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  option: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  stopName: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  metadata: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  sectionLabel: { fontSize: 13, lineHeight: 18, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

/** WCAG 1.4.4 requires text to scale to 200%. */
export const MAX_FONT_SCALE = 2;

/** A header does not scroll: at 200%, a long station name would cover a third of a small phone. */
export const MAX_HEADER_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const SCREEN_GUTTER = SPACING.xl;
export const RADII = { chip: 8, control: 12, summary: 16, card: 20, sheet: 32, full: 999 };
export const ICON_SIZES = { inline: 14, row: 20, setting: 22, header: 24, emptyState: 36 };
export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.7;
export const FADE_DURATION_MS = 200;
