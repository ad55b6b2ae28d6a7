import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/overlays/toast';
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
  onDone(error?: string): void;
}

/** Asks for the current PIN if there is one, then for a new PIN if needed, and applies `request`. */
export function LockChangeSteps({ request, biometryType, onDone }: LockChangeStepsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentMode = useAppSelector(selectLockMode);
  const [isChoosingPin, setIsChoosingPin] = useState(currentMode === 'off');

  function reportResult(mode: LockMode | undefined) {
    if (mode === undefined) {
      onDone(t('lock.settings.failed'));
    } else if (request === 'biometric' && mode !== request) {
      onDone(t('lock.settings.enrolmentFailed', { name: t(`lock.biometry.${biometryType}.name`) }));
    } else {
      showToast({ message: t(`lock.settings.saved.${request}`) });
      onDone();
    }
  }

  async function applyRequest(newPin?: string) {
    const prompt = { title: t(`lock.biometry.${biometryType}.unlock`), cancel: t('common.cancel') };
    const change = {
      mode: request === 'changePin' ? currentMode : request,
      newPin,
      enrolmentPrompt: request === 'biometric' ? prompt : undefined,
    };
    reportResult(await dispatch(configureLock(change)));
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
