import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TileGrid } from '../../../components/layout/TileGrid';
import { FigureTile } from '../../../components/ui/FigureTile';
import { Text } from '../../../components/ui/Text';
import { getMonthlyTotals } from '../../../engine/items/monthlyTotals';
import type { Projection } from '../../../engine/projectPlan';
import { useFormat } from '../../../i18n/format';
import { ITEM_FLOW_STYLES } from '../../shared/items/itemFlow';

export function MonthlyTotals({ projection }: { projection: Projection }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const totals = useMemo(() => getMonthlyTotals(projection), [projection]);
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
