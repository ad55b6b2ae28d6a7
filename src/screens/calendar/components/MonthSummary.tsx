import { useTranslation } from 'react-i18next';
import { getBalanceTone, getCashflowTone } from '../../../components/ui/amountTones';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { getMonthRange } from '../../../domain/day';
import { summariseRange } from '../../../engine/views/viewSummary';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';

export function MonthSummary({ monthIndex }: { monthIndex: number }) {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormat();
  const view = useAppSelector(selectForecastView);
  const month = getMonthRange(monthIndex);
  const summary = summariseRange(view, month);
  if (!summary) return null;

  const { net, lowestBalance, closingBalance } = summary;
  const hasPastDays = month.first < view.projection.today;
  return (
    <Card>
      <FigureRow
        figures={[
          {
            label: t(hasPastDays ? 'calendar.summary.remainingNet' : 'calendar.summary.net'),
            value: formatSignedMoney(net),
            tone: getCashflowTone(net),
          },
          {
            align: 'center',
            label: t('common.lowestBalance'),
            value: formatMoney(lowestBalance),
            tone: getBalanceTone(lowestBalance),
          },
          {
            align: 'end',
            label: t('common.closingBalance'),
            value: formatMoney(closingBalance),
            tone: getBalanceTone(closingBalance),
          },
        ]}
      />
    </Card>
  );
}
