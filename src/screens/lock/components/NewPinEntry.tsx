import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../components/hooks/useAnnouncement';
import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice. */
export function NewPinEntry({ onConfirmed }: { onConfirmed(pin: string): Promise<void> }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [mismatchCount, setMismatchCount] = useState(0);
  const step = firstPin === undefined ? 'new' : 'confirm';
  useAnnouncement(step === 'confirm' ? t('lock.pin.confirmTitle') : undefined);

  async function submitPin(pin: string) {
    if (firstPin === undefined) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      await onConfirmed(pin);
    } else {
      setFirstPin(undefined);
      setMismatchCount(mismatchCount + 1);
    }
  }

  return (
    <PinEntry
      title={t(`lock.pin.${step}Title`)}
      hint={t(`lock.pin.${step}Hint`)}
      error={step === 'new' && mismatchCount > 0 ? t('lock.pin.mismatch') : undefined}
      rejectionCount={mismatchCount}
      pinLength={firstPin?.length}
      hasSubmitRow
      onSubmit={submitPin}
    />
  );
}
