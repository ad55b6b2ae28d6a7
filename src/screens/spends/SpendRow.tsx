import { memo } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { findById } from '../../domain/plan';
import type { Spend } from '../../domain/records';
import { useFormat } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import { useCategoryLookup } from '../shared/categories/useCategoryLookup';
import type { SpendSheetTarget } from './SpendSheet';

interface SpendRowProps {
  spend: Spend;
  onPress(target: SpendSheetTarget): void;
}

export const SpendRow = memo(function SpendRow({ spend, onPress }: SpendRowProps) {
  const { formatDay, formatMoney } = useFormat();
  const category = useCategoryLookup()(spend.categoryId);
  const budget = useAppSelector((state) => findById(state.plan.budgets, spend.budgetId));
  const account = useAppSelector((state) => findById(state.plan.accounts, spend.accountId));
  return (
    <ListRow
      icon={category.icon}
      color={category.color}
      title={spend.note ?? budget?.name ?? category.name}
      subtitle={[formatDay(spend.date), account?.name].join(' · ')}
      value={formatMoney(spend.amount)}
      onPress={() => onPress({ spendId: spend.id })}
    />
  );
});
