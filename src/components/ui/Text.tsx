import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/tokens';

const SIZE_CLASSES = {
  11: 'text-11',
  12: 'text-12',
  13: 'text-13',
  14: 'text-14',
  16: 'text-16',
  18: 'text-18',
  20: 'text-20',
  24: 'text-24',
  30: 'text-30',
  36: 'text-36',
};

const WEIGHT_CLASSES = { regular: 'font-regular', medium: 'font-medium', bold: 'font-bold' };

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  inverse: 'text-white',
  positive: 'text-positive-text',
  negative: 'text-negative-text',
  transfer: 'text-transfer-text',
  warning: 'text-warning-text',
  scenario: 'text-scenario-text',
  neutral: 'text-neutral-text',
};

// iOS does not scale a fixed line height with the font. When rounding leaves the frame a fraction
// shorter than the line, no size fits, and `adjustsFontSizeToFit` falls to its 4-point minimum.
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
}

/** Unicode allows a line break between a sign and a currency symbol; a word joiner forbids it. */
function joinSignsToAmounts(text: string): string {
  return text.replace(/[+\u2212](?=[^\s\d])/g, '$&\u2060');
}

export const Text = memo(function Text({
  size = 16,
  weight = 'regular',
  tone = 'primary',
  className = '',
  children,
  ...props
}: TextProps) {
  const canWrap = typeof children === 'string' && props.numberOfLines !== 1;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
      style={props.adjustsFontSizeToFit ? [props.style, NATURAL_LINE_HEIGHT] : props.style}
    >
      {canWrap ? joinSignsToAmounts(children) : children}
    </NativeText>
  );
});
