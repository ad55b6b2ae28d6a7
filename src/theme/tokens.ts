export type ColorScheme = 'light' | 'dark';

/** The meaning of a colour. A sign, icon or word always accompanies it. */
export type Tone = 'positive' | 'negative' | 'transfer' | 'warning' | 'scenario' | 'neutral';

type SurfaceColor =
  'page' | 'card' | 'inset' | 'border' | 'outline' | 'primary' | 'secondary' | 'placeholder';

/**
 * A bare tone is for lines, bars and icons. `<tone>-text` has a contrast of at least 4.5 on every
 * surface and on `<tone>-tint`.
 */
export type ThemeColors = Record<SurfaceColor | Tone | `${Tone}-${'text' | 'tint'}`, string>;

const LINE_COLORS = {
  positive: '#22C55E',
  negative: '#EF4444',
  transfer: '#3B82F6',
  warning: '#F59E0B',
  scenario: '#6366F1',
  neutral: '#8B929E',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: {
    ...LINE_COLORS,
    page: '#F9FAFB',
    card: '#FFFFFF',
    inset: '#F3F4F6',
    border: '#E5E7EB',
    outline: '#C4C9D1',
    primary: '#111827',
    secondary: '#4B5563',
    placeholder: '#6B7280',
    'positive-text': '#15803D',
    'negative-text': '#B91C1C',
    'transfer-text': '#1D4ED8',
    'warning-text': '#B45309',
    'scenario-text': '#4338CA',
    'neutral-text': '#4B5563',
    'positive-tint': '#E6F9ED',
    'negative-tint': '#FDECEC',
    'transfer-tint': '#EAF2FE',
    'warning-tint': '#FEF6E4',
    'scenario-tint': '#EEEFFE',
    'neutral-tint': '#F3F4F6',
  },
  dark: {
    ...LINE_COLORS,
    page: '#000000',
    card: '#1F1F23',
    inset: '#2D2D30',
    border: '#3A3A3D',
    outline: '#55555A',
    primary: '#FFFFFF',
    secondary: '#A1A1AA',
    placeholder: '#8E8E96',
    'positive-text': '#4ADE80',
    'negative-text': '#F87171',
    'transfer-text': '#60A5FA',
    'warning-text': '#FBBF24',
    'scenario-text': '#818CF8',
    'neutral-text': '#A1A1AA',
    'positive-tint': '#1B3526',
    'negative-tint': '#3B2125',
    'transfer-tint': '#1F2B42',
    'warning-tint': '#382C19',
    'scenario-tint': '#26273F',
    'neutral-tint': '#2D2D30',
  },
};

/** Colours that are the same in both schemes. White text is legible on each fill. */
export const FIXED_COLORS = {
  white: '#FFFFFF',
  transparent: 'transparent',
  scrim: '#00000099',
  'brand-fill': '#15803D',
  'danger-fill': '#B91C1C',
};

export const HEADER_GRADIENT = ['#166534', '#15803D', '#16A34A'];
export const ADD_BUTTON_GRADIENT = ['#22C55E', '#15803D'];

export const CATEGORY_COLORS = [
  '#22C55E',
  '#3B82F6',
  '#F59E0B',
  '#EF4444',
  '#8B5CF6',
  '#06B6D4',
  '#F97316',
  '#EC4899',
  '#84CC16',
  '#6366F1',
  '#14B8A6',
  '#F43F5E',
] as const;

/** Each weight is a family of its own. Roboto's digits are tabular by default. */
export const FONT_FAMILIES = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

/** Line height by font size, in points. */
export const LINE_HEIGHTS = {
  11: 14,
  12: 16,
  13: 18,
  14: 20,
  16: 22,
  18: 24,
  20: 26,
  24: 30,
  30: 36,
  36: 42,
};

export const RADII = { control: 12, card: 16, sheet: 24, full: 9999 };

export const SHADOWS = {
  card: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.08)' },
  raised: { boxShadow: '0 2px 16px rgba(17, 24, 39, 0.16)' },
};

export const MOTION_DURATION_MS = 220;

/** The largest multiple of its size to which the system's text setting scales text. */
export const MAX_FONT_SCALE = 2;
/** For headers and controls, which are often pinned and must leave room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.4;
