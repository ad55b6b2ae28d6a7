import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometricResult } from '../../../services/secrets';
import { useAppDispatch } from '../../../state/hooks';
import { unlockWithBiometrics } from '../../../state/lock/authenticate';

/** If `isEnabled`, shows the biometric prompt on mount and on each call of `retryPrompt`. */
export function useBiometricUnlock(isEnabled: boolean) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Undefined while a prompt is due or open.
  const [result, setResult] = useState<BiometricResult>();
  const isPrompting = isEnabled && result === undefined;
  const title = t('lock.screen.promptTitle');
  const cancel = t('lock.screen.promptCancel');

  useEffect(() => {
    if (!isPrompting) return;
    const controller = new AbortController();
    void dispatch(unlockWithBiometrics({ title, cancel }, controller.signal)).then(setResult);
    return () => controller.abort();
  }, [isPrompting, dispatch, title, cancel]);

  return { isUnavailable: result === 'unavailable', retryPrompt: () => setResult(undefined) };
}
