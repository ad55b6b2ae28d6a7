import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBalanceTone } from '../../../components/ui/amountTones';
import { FigureRow } from '../../../components/ui/FigureRow';
import type { Money } from '../../../domain/money';
import type { Lines } from '../../../engine/series';
import { useFormat } from '../../../i18n/format';
import { HeadlineBalance } from '../../../components/ui/HeadlineBalance';

const RANGE_LINES = ['worst', 'best'] as const;

export function ClosingBalances({ balances }: { balances: Lines<Money> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <View className="gap-2 rounded-card bg-inset px-4 py-3">
      <HeadlineBalance label={t('common.closingBalance')} balance={balances.expected} />
      <FigureRow
        figures={RANGE_LINES.map((line) => ({
          label: t(`forecast.lines.${line}`),
          value: formatMoney(balances[line]),
          tone: getBalanceTone(balances[line]),
        }))}
      />
    </View>
  );
}
