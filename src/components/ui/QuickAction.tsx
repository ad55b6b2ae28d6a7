import { Pressable } from 'react-native';
import { IconCircle, type IconCircleProps } from './IconCircle';
import { Text } from './Text';

/** The largest scale at which five labels fit across the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.2;

export interface QuickActionProps extends Omit<IconCircleProps, 'size'> {
  label: string;
  /** Replaces `label` for screen readers where it needs more context. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** A round action over its label. Several share a `flex-row`. */
export function QuickAction({ label, accessibilityLabel, onPress, ...circle }: QuickActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-70"
    >
      <IconCircle {...circle} size={52} />
      <Text
        size={12}
        weight="medium"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
