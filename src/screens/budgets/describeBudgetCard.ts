import type { TFunction } from 'i18next';
import { getBalanceTone } from '../../components/ui/amountTones';
import type { Figure } from '../../components/ui/FigureRow';
import type { ProgressBarProps } from '../../components/ui/ProgressBar';
import type { Budget } from '../../domain/records';
import type { BudgetCard } from '../../engine/budgets/cards';
import type { Format } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';
import { getBudgetStatus, getProgressTone, isEarlyInPeriod, STATUS_TONES } from './budgetStatus';

/** What one period of a budget shows and speaks. */
export interface BudgetCardDescription {
  status: string;
  statusTone: Tone;
  totals: Figure[];
  progress: ProgressBarProps;
  /** The allowance and the projection. Empty for a period that has ended. */
  outlook: Figure[];
  caveat?: string;
}

function describeProjectedOver(t: TFunction, amount: number): string {
  if (amount === 0) return t('budgets.projection.exact');
  return amount < 0
    ? t('budgets.projection.under', { amount: -amount })
    : t('budgets.projection.over', { amount });
}

function describeOutlook(t: TFunction, { formatMoney }: Format, card: BudgetCard): Figure[] {
  // With no spend to extrapolate from, a projection of zero would be misleading.
  const projection =
    card.projected === 0
      ? { value: t('budgets.projection.unknown'), caption: t('budgets.projection.needsSpend') }
      : {
          value: formatMoney(card.projected),
          caption: describeProjectedOver(t, card.projectedOver),
          captionTone: card.projectedOver > 0 ? STATUS_TONES[getBudgetStatus(card)] : undefined,
        };
  return [
    {
      label: t('budgets.figures.allowance'),
      value: formatMoney(card.allowance),
      caption: t('budgets.daysLeft', { count: card.remainingDayCount }),
    },
    { label: t('budgets.figures.projected'), align: 'end', ...projection },
  ];
}

export function describeBudgetCard(
  t: TFunction,
  format: Format,
  { amount }: Budget,
  card: BudgetCard,
): BudgetCardDescription {
  const { spent, remaining, elapsedDayCount } = card;
  const status = getBudgetStatus(card);
  const isCurrent = card.remainingDayCount > 0;
  const hasCaveat = spent > 0 && isEarlyInPeriod(card);
  return {
    status: t(`budgets.status.${status}`, { amount: Math.abs(remaining) }),
    statusTone: STATUS_TONES[status],
    totals: [
      { label: t('budgets.figures.amount'), value: format.formatMoney(amount) },
      { label: t('budgets.figures.spent'), value: format.formatMoney(spent), align: 'center' },
      {
        label: t('budgets.figures.remaining'),
        value: format.formatMoney(remaining),
        tone: getBalanceTone(remaining),
        align: 'end',
      },
    ],
    progress: {
      label: t('budgets.figures.progress', { spent, amount }),
      fraction: spent < amount ? spent / amount : 1,
      tone: getProgressTone(spent, amount),
      markFraction: isCurrent ? elapsedDayCount / card.dayCount : undefined,
    },
    outlook: isCurrent ? describeOutlook(t, format, card) : [],
    caveat: hasCaveat ? t('budgets.projection.fewDays', { count: elapsedDayCount }) : undefined,
  };
}
