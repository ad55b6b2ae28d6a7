import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const TALL_SCREEN_HEIGHT = 760;
const MAX_KEY_FONT_SCALE = 1.3;

export interface KeyProps {
  label: string;
  /** Shown in place of `label`. */
  icon?: IconName;
  caption?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function useIsTallScreen(): boolean {
  return useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
}

function KeyCell({ children }: { children?: ReactNode }) {
  return (
    <View className={useIsTallScreen() ? 'mx-3 my-2 h-20 w-20' : 'mx-3 my-1 h-16 w-16'}>
      {children}
    </View>
  );
}

function Key({ label, icon, caption, isDisabled, onPress }: KeyProps) {
  return (
    <KeyCell>
      <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        hitSlop={4}
        onPress={() => onPress()}
        className={`flex-1 items-center justify-center rounded-full active:bg-positive-tint ${icon ? '' : 'border border-border bg-card'} ${isDisabled ? 'opacity-40' : ''}`}
      >
        {icon ? (
          <Icon name={icon} size={30} tone="primary" />
        ) : (
          <Text size={30} maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
            {label}
          </Text>
        )}
        {caption !== undefined && (
          <Text size={11} tone="secondary" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
            {caption}
          </Text>
        )}
      </Pressable>
    </KeyCell>
  );
}

interface KeypadProps {
  isDisabled?: boolean;
  /** The key to the left of 0. `isDisabled` does not apply to it. */
  auxiliaryKey?: KeyProps;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ isDisabled, auxiliaryKey, onDigit, onDelete }: KeypadProps) {
  const { t } = useTranslation();
  const renderDigitKey = (digit: string) => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );

  return (
    <View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row">
        {auxiliaryKey ? <Key {...auxiliaryKey} /> : <KeyCell />}
        {renderDigitKey('0')}
        <Key
          label={t('lock.pin.deleteDigit')}
          icon="backspace-outline"
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
