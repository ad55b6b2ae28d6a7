import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import type { Day } from '../../../domain/day';
import { listBalanceAlerts } from '../../../engine/views/balanceAlerts';
import type { ForecastView } from '../../../engine/views/view';
import { ALERT_STYLES } from '../../shared/alertStyles';

/** Names each account that is short on `day`, which a positive total would hide. */
export function BalanceAlerts({ view, day }: { view: ForecastView; day: Day }) {
  const { t } = useTranslation();
  return listBalanceAlerts(view, day).map(({ account, level, breach, balance }) => (
    <Notice
      key={account.id}
      {...ALERT_STYLES[level]}
      message={t(`dayDetail.${level === 'atRisk' ? 'worstAlerts' : 'alerts'}.${breach}`, {
        name: account.name,
        amount: balance,
      })}
    />
  ));
}
