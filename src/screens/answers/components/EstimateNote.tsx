import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui/Text';

export function EstimateNote() {
  const { t } = useTranslation();
  return (
    <Text size={12} tone="secondary">
      {t('answers.estimate')}
    </Text>
  );
}
