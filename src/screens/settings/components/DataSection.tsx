import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useAppSelector } from '../../../state/hooks';
import { selectLockMode } from '../../../state/selectors/lockSelectors';
import { ExportDialog } from '../../shared/ExportDialog';
import { useLastExportText } from '../useLastExportText';
import { SettingsCard } from './SettingsCard';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lockMode = useAppSelector(selectLockMode);
  const lastExportText = useLastExportText();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <>
      <SettingsCard title={t('settings.sections.data')}>
        <ValueRow
          icon="lock-closed-outline"
          title={t('settings.appLock')}
          value={t(`lock.modes.${lockMode}`)}
          onPress={() => navigation.navigate('AppLock')}
        />
        <ValueRow
          icon="share-outline"
          title={t('settings.export')}
          subtitle={lastExportText}
          onPress={() => setIsExportOpen(true)}
        />
        <ValueRow
          icon="download-outline"
          title={t('settings.import')}
          subtitle={t('settings.importHint')}
          onPress={() => navigation.navigate('Import')}
        />
        <Text size={13} tone="secondary" className="py-1.5">
          {t('settings.onlyCopy')}
        </Text>
      </SettingsCard>
      {isExportOpen && <ExportDialog onClose={() => setIsExportOpen(false)} />}
    </>
  );
}
