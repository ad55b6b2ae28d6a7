import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import type { SpendingEntry } from '../../../engine/budgets/spending';
import { useFormat } from '../../../i18n/format';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';

type ItemEntry = Extract<SpendingEntry, { kind: 'item' }>;

export const ItemEntryRow = memo(function ItemEntryRow({ source, date, amount }: ItemEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRecurring = source.kind === 'recurring';
  return (
    <ListRow
      icon={isRecurring ? 'repeat-outline' : 'calendar-outline'}
      color={useCategoryLookup()(source.categoryId).color}
      title={source.name}
      subtitle={t(isRecurring ? 'spending.recurringEntry' : 'spending.oneOffEntry', { date })}
      value={useFormat().formatMoney(amount)}
      onPress={() => navigation.navigate('ItemEditor', { itemId: source.id })}
    />
  );
});
