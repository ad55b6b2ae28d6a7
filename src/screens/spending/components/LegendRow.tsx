import { useTranslation } from 'react-i18next';
import { ColorDot } from '../../../components/ui/ColorDot';
import { Icon } from '../../../components/ui/Icon';
import { RowBody } from '../../../components/ui/RowBody';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { CategorySpending } from '../../../engine/budgets/spending';
import { useFormat } from '../../../i18n/format';
import { SHADOWS } from '../../../theme/tokens';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';

export function LegendRow({ category, onPress }: { category: CategorySpending; onPress(): void }) {
  const { t } = useTranslation();
  const { name, color } = useCategoryLookup()(category.categoryId);
  const total = useFormat().formatMoney(category.total);
  const percent = t('spending.percent', { percent: category.percent });
  return (
    <RowContainer
      labelParts={[name, total, percent]}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-control bg-card py-2 pl-4 pr-2"
      style={SHADOWS.card}
    >
      <ColorDot color={color} />
      <RowBody title={name} value={total} />
      <Text size={13} tone="secondary" className="min-w-8 text-right">
        {percent}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </RowContainer>
  );
}
