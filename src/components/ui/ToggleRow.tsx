import { Pressable, Switch, View } from 'react-native';
import { useThemeColors } from '../../theme/theme';
import { FIXED_COLORS } from '../../theme/tokens';
import { Text } from './Text';

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

// react-native-web colours the thumb of a switch that is on by a prop of its own.
const THUMB_PROPS = { thumbColor: FIXED_COLORS.white, activeThumbColor: FIXED_COLORS.white };

export function ToggleRow({ label, hint, value, onChange }: ToggleRowProps) {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 justify-center"
      >
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text size={13} tone="secondary">
            {hint}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.outline, true: colors.positive }}
        {...THUMB_PROPS}
      />
    </View>
  );
}
