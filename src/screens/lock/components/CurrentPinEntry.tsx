import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { verifyPin, type PinResult } from '../../../state/lock/authenticate';
import { countRemainingAttempts } from '../../../state/lock/pinAttempts';
import { useLockoutSeconds } from '../hooks/useLockoutSeconds';
import { PinEntry, type PinEntryProps } from './PinEntry';

interface CurrentPinEntryProps extends Pick<
  PinEntryProps,
  'title' | 'hint' | 'auxiliaryKey' | 'hasSubmitRow'
> {
  onVerified(): unknown;
}

/** Asks for the stored PIN. The lock screen and the settings share one count of failures. */
export function CurrentPinEntry({ onVerified, ...entryProps }: CurrentPinEntryProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pinLength, attempts } = useAppSelector((state) => state.lock);
  const lockoutSeconds = useLockoutSeconds(attempts);
  const [rejections, setRejections] = useState<readonly PinResult[]>([]);

  async function submitPin(pin: string) {
    const result = await dispatch(verifyPin(pin));
    if (result === 'correct') await onVerified();
    else setRejections([...rejections, result]);
  }

  function describeError(): string | undefined {
    if (lockoutSeconds > 0) return t('lock.pin.lockout', { count: lockoutSeconds });
    const lastRejection = rejections[rejections.length - 1];
    if (lastRejection === 'keychainError') return t('lock.pin.keychainError');
    const count = countRemainingAttempts(attempts);
    return lastRejection === 'incorrect' && count > 0
      ? t('lock.pin.incorrect', { count })
      : undefined;
  }

  return (
    <PinEntry
      {...entryProps}
      pinLength={pinLength}
      error={describeError()}
      rejectionCount={rejections.length}
      isDisabled={lockoutSeconds > 0}
      onSubmit={submitPin}
    />
  );
}
