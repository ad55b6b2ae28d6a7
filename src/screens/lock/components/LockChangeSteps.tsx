import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, type ToastOptions } from '../../../components/overlays/toast';
import type { BiometryType } from '../../../services/secrets';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { configureLock } from '../../../state/lock/configureLock';
import { selectLockMode } from '../../../state/selectors/lockSelectors';
import type { LockMode } from '../../../state/slices/lockSlice';
import { CurrentPinEntry } from './CurrentPinEntry';
import { NewPinEntry } from './NewPinEntry';

/** The mode to switch to, or a new PIN for the current mode. */
export type LockRequest = LockMode | 'changePin';

interface LockChangeStepsProps {
  request: LockRequest;
  biometryType: BiometryType;
  onDone(): void;
}

/** Asks for the current PIN if there is one, then for a new PIN if needed, and applies `request`. */
export function LockChangeSteps({ request, biometryType, onDone }: LockChangeStepsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectLockMode);
  const [isChoosingPin, setIsChoosingPin] = useState(currentMode === 'off');

  function describeResult(mode: LockMode | undefined): ToastOptions {
    if (mode === undefined) return { message: t('lock.settings.failed'), isError: true };
    if (request === 'changePin') return { message: t('lock.settings.pinChanged') };
    if (request === mode) return { message: t(`lock.settings.saved.${mode}`) };
    const name = t(`lock.biometry.${biometryType}.name`);
    return { message: t('lock.settings.enrolmentFailed', { name }), isError: true };
  }

  async function applyRequest(newPin?: string) {
    const prompt = { title: t(`lock.biometry.${biometryType}.unlock`), cancel: t('common.cancel') };
    const change = {
      mode: request === 'changePin' ? currentMode : request,
      newPin,
      enrolmentPrompt: request === 'biometric' ? prompt : undefined,
    };
    showToast(describeResult(await dispatch(configureLock(change))));
    onDone();
  }

  if (isChoosingPin) return <NewPinEntry onConfirmed={applyRequest} />;
  return (
    <CurrentPinEntry
      title={t('lock.pin.currentTitle')}
      hint={t('lock.pin.currentHint')}
      hasSubmitRow
      onVerified={() => (request === 'changePin' ? setIsChoosingPin(true) : applyRequest())}
    />
  );
}
