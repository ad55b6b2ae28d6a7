import type { TFunction } from 'i18next';
import type { ScenarioOutcome } from '../../../engine/scenarios/scenarioOutcome';
import type { Format } from '../../../i18n/format';
import { describePayoff } from '../../shared/debts/describePayoff';
import {
  describeAmountChange,
  describePayoffChange,
  describeShortChange,
  type Difference,
} from './differences';

export interface ComparisonRow {
  label: string;
  /** One for each outcome. */
  cells: { value: string; caption?: string }[];
  difference: Difference | undefined;
}

/** Describes two outcomes side by side, with the change from the first to the second. */
export function listComparisonRows(
  t: TFunction,
  format: Format,
  from: ScenarioOutcome,
  to: ScenarioOutcome,
): ComparisonRow[] {
  const outcomes = [from, to];
  const formatBalance = (balance: number | undefined) =>
    balance === undefined ? t('compare.noBalance') : format.formatMoney(balance);
  const describeBalanceChange = (fromBalance = NaN, toBalance = NaN) =>
    describeAmountChange(t, toBalance - fromBalance, 'higher');

  const payoffRows = from.debts.map(({ debt, payoff }, index): ComparisonRow => {
    // Every scenario has the same debts, in the same order.
    const changedPayoff = to.debts[index]!.payoff;
    return {
      label: t('compare.payoff', { name: debt.name }),
      cells: [payoff, changedPayoff]
        .map((each) => describePayoff(t, each))
        .map(({ value, details }) => ({ value, caption: details[0] })),
      difference: describePayoffChange(t, payoff, changedPayoff),
    };
  });

  return [
    {
      label: t('common.lowestBalance'),
      cells: outcomes.map(({ lowest }) => ({
        value: formatBalance(lowest?.balance),
        caption: lowest && t('common.onDate', { date: lowest.date }),
      })),
      difference: describeBalanceChange(from.lowest?.balance, to.lowest?.balance),
    },
    {
      label: t('compare.firstShort'),
      cells: outcomes.map(({ firstShort }) => ({
        value: firstShort ? format.formatDay(firstShort.date) : t('compare.notShort'),
        caption: firstShort?.account?.name,
      })),
      difference: describeShortChange(t, from.firstShort?.date, to.firstShort?.date),
    },
    {
      label: t('compare.endBalance'),
      cells: outcomes.map(({ endBalance }) => ({ value: formatBalance(endBalance) })),
      difference: describeBalanceChange(from.endBalance, to.endBalance),
    },
    {
      label: t('compare.interestPaid'),
      cells: outcomes.map(({ interestPaid }) => ({ value: format.formatMoney(interestPaid) })),
      difference: describeAmountChange(t, to.interestPaid - from.interestPaid, 'lower'),
    },
    ...payoffRows,
  ];
}
