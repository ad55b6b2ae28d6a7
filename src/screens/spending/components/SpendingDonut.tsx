import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DonutChart } from '../../../components/charts/DonutChart';
import { Card } from '../../../components/ui/Card';
import { FittedText } from '../../../components/ui/FittedText';
import { joinLabelParts } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { Spending } from '../../../engine/budgets/spending';
import { useFormat } from '../../../i18n/format';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';

const SPOKEN_CATEGORY_COUNT = 3;

export const SpendingDonut = memo(function SpendingDonut({ total, categories }: Spending) {
  const { t } = useTranslation();
  const getCategory = useCategoryLookup();
  const shares = categories
    .slice(0, SPOKEN_CATEGORY_COUNT)
    .map(({ categoryId, percent }) =>
      t('spending.chartShare', { name: getCategory(categoryId).name, percent }),
    );
  return (
    <Card className="my-1 items-center p-5">
      <DonutChart
        summary={t('spending.chartSummary', { total, shares: joinLabelParts(shares) })}
        slices={categories.map((category) => ({
          value: category.total,
          color: getCategory(category.categoryId).color,
        }))}
      >
        <Text size={12} tone="secondary">
          {t('spending.total')}
        </Text>
        <FittedText capacity={10} size={24} weight="bold">
          {useFormat().formatMoney(total)}
        </FittedText>
      </DonutChart>
    </Card>
  );
});
