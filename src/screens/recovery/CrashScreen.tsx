import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ExportDialog } from '../shared/ExportDialog';
import { EraseButton } from './EraseButton';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces the navigator after a render error. It reads no projection, which may be the cause. */
export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <RecoveryScreen
      icon="construct-outline"
      tone="warning"
      title={t('storage.crash.title')}
      message={t('storage.crash.message')}
    >
      <Button label={t('storage.crash.restart')} onPress={onRestart} />
      <Button
        label={t('storage.crash.export')}
        variant="secondary"
        onPress={() => setIsExporting(true)}
      />
      <EraseButton />
      {isExporting && <ExportDialog onClose={() => setIsExporting(false)} />}
    </RecoveryScreen>
  );
}
