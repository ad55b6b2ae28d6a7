import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import type { IconCircleProps } from '../../components/ui/IconCircle';
import { useServices } from '../../services/services';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createInitialData } from '../../state/persistence/initialData';
import { loadData } from '../../state/persistence/loadData';
import { flushData } from '../../state/persistence/saveData';
import { dataLoaded, type LoadFailure } from '../../state/slices/storageSlice';
import { EraseButton } from './EraseButton';
import { RecoveryScreen } from './RecoveryScreen';

const FAILURE_ICONS: Record<LoadFailure, Pick<IconCircleProps, 'icon' | 'tone'>> = {
  timedOut: { icon: 'hourglass-outline', tone: 'transfer' },
  unreadable: { icon: 'alert-circle-outline', tone: 'warning' },
  lockUnreadable: { icon: 'lock-closed-outline', tone: 'warning' },
  corrupt: { icon: 'warning-outline', tone: 'negative' },
  newerVersion: { icon: 'arrow-up-circle-outline', tone: 'transfer' },
};

interface LoadFailureScreenProps {
  failure: LoadFailure;
  onImport(): void;
}

export function LoadFailureScreen({ failure, onImport }: LoadFailureScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const isRetryable = failure !== 'corrupt' && failure !== 'newerVersion';
  const hasRetried = useAppSelector((state) => state.storage.loadId > 1);
  const isErasable = hasRetried && (failure === 'unreadable' || failure === 'lockUnreadable');

  function startImport() {
    onImport();
    dispatch(dataLoaded(createInitialData(locale)));
  }

  function startEmptyPlan() {
    dispatch(dataLoaded(createInitialData(locale)));
    void dispatch(flushData());
  }

  return (
    <RecoveryScreen
      {...FAILURE_ICONS[failure]}
      title={t(`storage.failures.${failure}.title`)}
      message={t(`storage.failures.${failure}.message`)}
    >
      {isRetryable && <Button label={t('storage.retry')} onPress={() => dispatch(loadData())} />}
      {isErasable && <EraseButton />}
      {failure === 'corrupt' && (
        <>
          <Button label={t('storage.importCsv')} onPress={startImport} />
          <Button label={t('storage.startEmpty')} variant="secondary" onPress={startEmptyPlan} />
        </>
      )}
    </RecoveryScreen>
  );
}
