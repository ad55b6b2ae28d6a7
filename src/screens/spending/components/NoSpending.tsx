import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';

/** Explains an empty list, which a `total` past exact arithmetic also causes. */
export function NoSpending({ total }: { total: number }) {
  const { t } = useTranslation();
  const isTooLarge = Number.isNaN(total);
  return (
    <EmptyState
      icon="pie-chart-outline"
      tone={isTooLarge ? 'warning' : 'positive'}
      title={t(isTooLarge ? 'spending.tooLargeTitle' : 'spending.emptyTitle')}
      message={t(isTooLarge ? 'spending.tooLargeMessage' : 'spending.emptyMessage')}
    />
  );
}
