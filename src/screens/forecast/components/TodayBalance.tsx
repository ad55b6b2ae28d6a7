import { useTranslation } from 'react-i18next';
import { getBalances } from '../../../engine/series';
import { getStartingBalance, getViewRange } from '../../../engine/views/viewSummary';
import { useAppSelector } from '../../../state/hooks';
import { selectIsViewOutdated } from '../../../state/selectors/checkInSelectors';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';
import { HeadlineBalance } from '../../../components/ui/HeadlineBalance';

/** The balance that the forecast starts from. */
export function TodayBalance() {
  const { t } = useTranslation();
  const view = useAppSelector(selectForecastView);
  const isOutdated = useAppSelector(selectIsViewOutdated);
  const date = getViewRange(view).first;
  const isToday = date === view.projection.today;
  const balance = getStartingBalance(view);
  if (isOutdated) return <HeadlineBalance label={t('checkIn.lastKnown')} balance={balance} />;
  const closingBalance = getBalances(view, date)?.expected ?? balance;
  const label = isToday ? t('forecast.balance.today') : t('forecast.balance.onDate', { date });
  const caption =
    isToday && closingBalance !== balance
      ? t('forecast.balance.endOfToday', { amount: closingBalance })
      : undefined;
  return <HeadlineBalance label={label} balance={balance} caption={caption} />;
}
