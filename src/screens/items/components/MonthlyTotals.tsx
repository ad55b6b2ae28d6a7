import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TileGrid } from '../../../components/layout/TileGrid';
import { FigureTile } from '../../../components/ui/FigureTile';
import { Text } from '../../../components/ui/Text';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectMonthlyTotals } from '../../../state/selectors/itemSelectors';
import { ITEM_FLOW_STYLES } from '../../shared/itemFlow';

export function MonthlyTotals() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totals = useAppSelector(selectMonthlyTotals);
  return (
    <View className="gap-1.5">
      <TileGrid>
        <FigureTile
          {...ITEM_FLOW_STYLES.income}
          label={t('items.list.monthlyIn')}
          value={formatMoney(totals.in)}
        />
        <FigureTile
          {...ITEM_FLOW_STYLES.expense}
          label={t('items.list.monthlyOut')}
          value={formatMoney(totals.out)}
        />
      </TileGrid>
      <Text size={12} tone="secondary">
        {t('items.list.totalsNote')}
      </Text>
    </View>
  );
}
