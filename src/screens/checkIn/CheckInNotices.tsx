import { useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import {
  selectOutdatedAccounts,
  selectOverdueExtras,
} from '../../state/selectors/checkInSelectors';
import { CheckInSheet, type CheckInRequest } from './CheckInSheet';
import { ExpiredItemNotices } from './components/ExpiredItemNotices';
import { OutdatedBalanceNotice } from './components/OutdatedBalanceNotice';
import { OverdueExtraNotice } from './components/OverdueExtraNotice';

/** Notices for outdated balances, overdue extra payments and expired scenario items. */
export function CheckInNotices() {
  const [request, setRequest] = useState<CheckInRequest>();
  const accounts = useAppSelector(selectOutdatedAccounts);
  const [extra] = useAppSelector(selectOverdueExtras);
  const scenarioId = useAppSelector((state) => state.view.scenarioId);
  const comparedId = useAppSelector(({ view }) =>
    view.isComparing ? view.comparedScenarioId : undefined,
  );
  return (
    <>
      {accounts.length > 0 && (
        <OutdatedBalanceNotice
          accounts={accounts}
          onReview={() => setRequest({ accountId: accounts[0]?.id })}
        />
      )}
      {extra && (
        <OverdueExtraNotice
          extra={extra}
          onPaid={() => setRequest({ accountId: extra.accountId, paidExtraId: extra.event.id })}
        />
      )}
      <ExpiredItemNotices scenarioIds={[scenarioId, comparedId]} />
      {request && <CheckInSheet {...request} onClose={() => setRequest(undefined)} />}
    </>
  );
}
