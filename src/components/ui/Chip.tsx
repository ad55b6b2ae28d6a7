import { Pressable, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Takes an equal share of its row instead of the width of its label. */
  isStretched?: boolean;
}

/** A 32-point pill inside a 44-point touch target. */
export function Chip(props: ChipProps) {
  const { label, onPress, icon, role = 'button', isSelected = false, isStretched } = props;
  const tone = isSelected ? 'inverse' : 'primary';
  const colorClass = isSelected ? 'border-brand-fill bg-brand-fill' : 'border-border bg-inset';
  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center py-1 active:opacity-70 ${isStretched ? 'flex-1 px-0.5' : 'min-w-11'}`}
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1 rounded-full border ${colorClass} ${isStretched ? 'px-1' : 'px-3'}`}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          size={14}
          weight="medium"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit={isStretched}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
