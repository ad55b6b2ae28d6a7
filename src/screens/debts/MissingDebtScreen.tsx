import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { EmptyState } from '../../components/ui/EmptyState';

/** Replaces a screen whose debt was deleted while it was open. */
export function MissingDebtScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.debt')}>
      <EmptyState icon="trash-outline" tone="neutral" title={t('debts.detail.missingTitle')} />
    </StackScreen>
  );
}
