import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components/layout/TileGrid';
import { FigureTile } from '../../../components/ui/FigureTile';
import { listUpcomingRows } from '../../../engine/debtInsights/balances';
import { useFormat } from '../../../i18n/format';
import { getLongRunPayoff } from '../../../state/selectors/debtSelectors';
import type { DebtViewProps } from '../debtViewProps';
import { getInterestLabel } from './getInterestLabel';

export function DebtTiles({ projection, debtProjection }: DebtViewProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [nextRow] = listUpcomingRows(debtProjection);
  const longRun = getLongRunPayoff(projection, debtProjection);
  const paymentCaptions: string[] = [];
  if (nextRow) paymentCaptions.push(t('common.onDate', { date: nextRow.date }));
  if (nextRow?.extra)
    paymentCaptions.push(t('debts.detail.includesExtra', { amount: nextRow.extra }));

  return (
    <TileGrid>
      <FigureTile
        icon="calendar-outline"
        tone="transfer"
        label={t('debts.detail.nextPayment')}
        value={nextRow ? formatMoney(nextRow.payment) : t('debts.detail.noPayment')}
        captions={paymentCaptions}
      />
      <FigureTile
        icon="pricetag-outline"
        tone="warning"
        label={getInterestLabel(t, debtProjection)}
        value={formatMoney(debtProjection.totalInterest)}
        captions={[
          longRun
            ? t('debts.detail.longRunInterest', { amount: longRun.totalInterest })
            : t('debts.detail.fromToday'),
        ]}
      />
    </TileGrid>
  );
}
