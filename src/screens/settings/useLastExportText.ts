import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../state/hooks';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const day = useAppSelector((state) => state.preferences.lastExportDate);
  return day === undefined ? t('settings.neverExported') : t('settings.lastExport', { day });
}
