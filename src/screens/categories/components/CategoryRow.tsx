import { weakMapMemoize } from '@reduxjs/toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { groupBy } from '../../../domain/groupBy';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';

const CATEGORISED_COLLECTIONS = ['items', 'budgets', 'spends'] as const;

const groupByCategory = weakMapMemoize((records: readonly { categoryId?: string }[]) =>
  groupBy(records, (record) => record.categoryId),
);

interface CategoryRowProps {
  categoryId: string;
  onPress(target: { categoryId: string }): void;
}

export const CategoryRow = memo(function CategoryRow({ categoryId, onPress }: CategoryRowProps) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const { name, color, icon } = useCategoryLookup()(categoryId);
  const usages = CATEGORISED_COLLECTIONS.flatMap((collection) => {
    const count = groupByCategory(plan[collection]).get(categoryId)?.length;
    return count ? [t(`categories.usage.${collection}`, { count })] : [];
  });
  return (
    <ListRow
      icon={icon}
      color={color}
      title={name}
      subtitle={usages.length > 0 ? usages.join(', ') : t('categories.unused')}
      onPress={() => onPress({ categoryId })}
    />
  );
});
