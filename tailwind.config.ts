import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { FIXED_COLORS, FONT_FAMILIES, LINE_HEIGHTS, RADII, THEME_COLORS } from './src/theme/tokens';

const DISABLED_PLUGINS = [
  // `font-medium` and `font-bold` select a bundled family instead of synthesising a weight.
  'fontWeight',
  // These are unused, and each would add custom properties to every element.
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

function mapValues<Input, Output>(
  source: Record<string, Input>,
  convert: (value: Input, key: string) => Output,
): Record<string, Output> {
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, convert(value, key)]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: { ...FIXED_COLORS, ...mapValues(THEME_COLORS.light, (_, name) => `var(--${name})`) },
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(LINE_HEIGHTS, (lineHeight, size): [string, string] => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
  },
} satisfies Config;
