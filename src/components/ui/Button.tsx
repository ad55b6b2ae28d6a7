import { Pressable } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-12 px-4 bg-brand-fill', tone: 'inverse' },
  destructive: { className: 'min-h-12 px-4 bg-danger-fill', tone: 'inverse' },
  tonal: { className: 'min-h-12 px-4 bg-positive-tint', tone: 'positive' },
  secondary: { className: 'min-h-12 px-4 border border-outline bg-card', tone: 'primary' },
  text: { className: 'min-h-11 px-2', tone: 'positive' },
  destructiveText: { className: 'min-h-11 px-2', tone: 'negative' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers where it needs more context. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled, className = '' } = props;
  const { className: variantClass, tone } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Text
        weight="medium"
        tone={tone}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
