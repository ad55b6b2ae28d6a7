import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useThemeColors, useThemeScheme } from '../../theme/theme';
import { MAX_FONT_SCALE } from '../../theme/tokens';

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A 48-point outlined text input. */
export function InputBox({ label, isInvalid, prefix, suffix, ...inputProps }: InputBoxProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClass = isFocused ? 'border-positive-text' : 'border-outline';
  return (
    <View
      className={`flex-row items-center gap-1.5 rounded-control border bg-card px-3 ${isInvalid ? 'border-negative' : validBorderClass}`}
    >
      {prefix}
      <TextInput
        aria-label={label}
        className="min-h-[46px] min-w-0 flex-1 p-0 font-regular text-[16px] text-primary web:outline-none"
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.positive}
        keyboardAppearance={useThemeScheme()}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoComplete="off"
        returnKeyType="done"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {suffix}
    </View>
  );
}
