import type { Day } from '../../domain/day';
import type { Money } from '../../domain/money';
import type { Account } from '../../domain/records';
import { getBalances } from '../series';
import type { ForecastView } from './view';

export type Breach = 'pastLimit' | 'belowZero';

/** Most severe first. `atRisk` is a breach on the worst line only. */
export const ALERT_LEVELS = ['pastLimit', 'belowZero', 'atRisk'] as const;
export type AlertLevel = (typeof ALERT_LEVELS)[number];

interface BalanceAlert {
  readonly account: Account;
  readonly level: AlertLevel;
  readonly breach: Breach;
  /** The closing balance: the worst line's if `level` is `atRisk`, else the expected line's. */
  readonly balance: Money;
}

function findBreach({ type, overdraftLimit }: Account, balance: Money): Breach | undefined {
  if (overdraftLimit !== undefined && balance < -overdraftLimit) return 'pastLimit';
  return type !== 'credit' && balance < 0 ? 'belowZero' : undefined;
}

/** Lists the accounts in view that close below zero or past their limit on `day`. */
export function listBalanceAlerts(view: ForecastView, day: Day): BalanceAlert[] {
  return view.accounts.flatMap((series): BalanceAlert[] => {
    const { account } = series;
    const balances = getBalances(series, day);
    if (!balances) return [];
    const breach = findBreach(account, balances.expected);
    if (breach) return [{ account, level: breach, breach, balance: balances.expected }];
    const worstBreach = findBreach(account, balances.worst);
    if (!worstBreach) return [];
    return [{ account, level: 'atRisk', breach: worstBreach, balance: balances.worst }];
  });
}

/** Returns the most severe level among the alerts of `day`. */
export function getAlertLevel(view: ForecastView, day: Day): AlertLevel | undefined {
  const alerts = listBalanceAlerts(view, day);
  return ALERT_LEVELS.find((level) => alerts.some((alert) => alert.level === level));
}
