import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../state/lock/pinHash';
import { Keypad, useIsTallScreen, type KeyProps } from './Keypad';
import { PinDots } from './PinDots';

export interface PinEntryProps {
  title: string;
  hint: string;
  /** Shown in place of `hint`. */
  error?: string;
  rejectionCount: number;
  /** The length at which the PIN is submitted. If absent, a button submits any valid length. */
  pinLength?: number;
  /** Reserves the space of that button, so that the keypad does not move between steps. */
  hasSubmitRow?: boolean;
  isDisabled?: boolean;
  auxiliaryKey?: KeyProps;
  /** Input is ignored until the result settles, and is then cleared. */
  onSubmit(pin: string): Promise<void>;
}

export function PinEntry(props: PinEntryProps) {
  const { title, hint, error, rejectionCount, pinLength, hasSubmitRow, onSubmit } = props;
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  useAnnouncement(error ?? hint, rejectionCount);

  async function submitPin(completePin: string) {
    setIsSubmitting(true);
    await onSubmit(completePin);
    setPin('');
    setIsSubmitting(false);
  }

  function changePin(newPin: string) {
    if (isSubmitting || newPin.length > MAX_PIN_LENGTH) return;
    setPin(newPin);
    if (newPin.length === pinLength) void submitPin(newPin);
  }

  return (
    <View className={`items-center self-stretch ${useIsTallScreen() ? 'gap-4' : 'gap-2'}`}>
      <View className="gap-1">
        <Text role="heading" size={20} weight="bold" className="text-center">
          {title}
        </Text>
        <Text size={14} tone={error ? 'negative' : 'secondary'} className="min-h-11 text-center">
          {error ?? hint}
        </Text>
      </View>
      <PinDots
        dotCount={pinLength ?? Math.max(MIN_PIN_LENGTH, pin.length)}
        filledCount={pin.length}
        rejectionCount={rejectionCount}
      />
      <View className="mt-3 gap-2">
        <Keypad
          isDisabled={props.isDisabled}
          auxiliaryKey={props.auxiliaryKey}
          onDigit={(digit) => changePin(pin + digit)}
          onDelete={() => changePin(pin.slice(0, -1))}
        />
        {hasSubmitRow && (
          <View className="mx-3 min-h-12">
            {pinLength === undefined && (
              <Button
                label={t('lock.pin.continue')}
                isDisabled={pin.length < MIN_PIN_LENGTH}
                onPress={() => submitPin(pin)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
