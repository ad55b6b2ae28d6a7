import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { getEarlierDay, getLaterDay, type Day } from '../../domain/day';
import type { Posting } from '../../engine/accounts/postings';
import { getDayDetail } from '../../engine/views/dayDetail';
import { getViewRange } from '../../engine/views/viewSummary';
import { useFormat } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import { selectForecastView } from '../../state/selectors/forecastSelectors';
import { selectViewedAccount, selectViewedScenario } from '../../state/selectors/viewSelectors';
import { PostingSheet } from '../occurrence/PostingSheet';
import { getScenarioName } from '../shared/scenarioName';
import { BalanceAlerts } from './components/BalanceAlerts';
import { ClosingBalances } from './components/ClosingBalances';
import { DayActions } from './components/DayActions';
import { DayLedger } from './components/DayLedger';

interface DayDetailSheetProps {
  initialDay: Day;
  onClose(): void;
}

/** Itemises one day of the account and the scenario in view. */
export function DayDetailSheet({ initialDay, onClose }: DayDetailSheetProps) {
  const { t } = useTranslation();
  const { formatLongDay } = useFormat();
  const view = useAppSelector(selectForecastView);
  const accountName = useAppSelector(selectViewedAccount)?.name ?? t('common.allAccounts');
  const scenarioName = getScenarioName(t, useAppSelector(selectViewedScenario));
  const [selectedDay, setSelectedDay] = useState(initialDay);
  const [openPosting, setOpenPosting] = useState<Posting>();
  const range = getViewRange(view);
  // Midnight or an edit can move the range while the sheet is open.
  const day = getLaterDay(range.first, getEarlierDay(range.last, selectedDay));
  const detail = getDayDetail(view, day);

  if (openPosting) {
    return (
      <PostingSheet
        posting={openPosting}
        onClose={() => setOpenPosting(undefined)}
        onDone={onClose}
      />
    );
  }
  return (
    <Sheet
      title={formatLongDay(day)}
      subtitle={`${scenarioName} · ${accountName}`}
      onClose={onClose}
      footer={
        <DayActions day={day} range={range} onChangeDay={setSelectedDay} onNavigate={onClose} />
      }
    >
      {detail && (
        <>
          <ClosingBalances balances={detail.closing} />
          <BalanceAlerts view={view} day={day} />
          <DayLedger
            detail={detail}
            showsAccounts={view.accounts.length > 1}
            onOpenPosting={setOpenPosting}
          />
        </>
      )}
    </Sheet>
  );
}
