import { useTranslation } from 'react-i18next';
import { ColorDot } from '../../../components/ui/ColorDot';
import { FittedText } from '../../../components/ui/FittedText';
import { Icon } from '../../../components/ui/Icon';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import type { CategorySpending } from '../../../engine/spending';
import { useFormat } from '../../../i18n/format';
import { SHADOWS } from '../../../theme/tokens';
import { useCategoryLookup } from '../../shared/useCategoryLookup';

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
      <Text weight="medium" numberOfLines={3} className="ml-1 flex-1">
        {name}
      </Text>
      <FittedText capacity={11} weight="bold" className="max-w-[40%]">
        {total}
      </FittedText>
      <Text size={13} tone="secondary" className="min-w-8 text-right">
        {percent}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </RowContainer>
  );
}
