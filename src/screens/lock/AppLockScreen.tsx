import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { StackScreen } from '../../components/layout/StackScreen';
import { LockChangeSteps, type LockRequest } from './components/LockChangeSteps';
import { LockOptions } from './components/LockOptions';
import { useBiometry } from './hooks/useBiometry';

export function AppLockScreen() {
  const { t } = useTranslation();
  const biometry = useBiometry();
  const [request, setRequest] = useState<LockRequest>();
  const [error, setError] = useState<string>();

  function showOptions(changeError?: string) {
    setError(changeError);
    setRequest(undefined);
  }

  // Back cancels a change in progress instead of leaving the screen.
  usePreventRemove(request !== undefined, () => showOptions());

  return (
    <StackScreen title={t('lock.title')}>
      {request === undefined ? (
        <LockOptions biometry={biometry} error={error} onRequest={setRequest} />
      ) : (
        <CenteredScreen hasHeader>
          <LockChangeSteps request={request} biometryType={biometry.type} onDone={showOptions} />
        </CenteredScreen>
      )}
    </StackScreen>
  );
}
