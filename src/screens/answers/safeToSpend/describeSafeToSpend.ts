import type { TFunction } from 'i18next';
import type { Day } from '../../../domain/day';
import { sumMoney } from '../../../domain/money';
import type { AccountSurplus, SafeToSpend } from '../../../engine/answers/safeToSpend';
import type { Tone } from '../../../theme/tokens';

function describeShortAccounts(t: TFunction, short: readonly AccountSurplus[], isCovered: boolean) {
  const [first, second] = short;
  if (!first) return undefined;
  const amount = -sumMoney(short.map(({ surplus }) => surplus));
  return second
    ? t(isCovered ? 'answers.safe.heldBackForSeveral' : 'answers.safe.severalShort', {
        amount,
        total: short.length,
      })
    : t(isCovered ? 'answers.safe.heldBack' : 'answers.safe.short', {
        amount,
        name: first.account.name,
      });
}

export function listShortAccounts({ accounts }: SafeToSpend): AccountSurplus[] {
  return accounts.filter(({ surplus }) => surplus < 0);
}

/** Describes the tile. The sheet shares its title. */
export function describeSafeToSpend(t: TFunction, answer: SafeToSpend, today: Day) {
  const { amount, accounts, range } = answer;
  const shortCaption = describeShortAccounts(t, listShortAccounts(answer), amount > 0);
  const isCredit = accounts.some(({ account }) => account.type === 'credit');
  const tone: Tone = amount > 0 && shortCaption === undefined ? 'positive' : 'warning';
  return {
    title: t(isCredit ? 'answers.safe.creditTitle' : 'answers.safe.title'),
    tone,
    captions: [
      ...(range.first > today ? [t('answers.safe.from', { date: range.first })] : []),
      shortCaption ?? t('answers.safe.until', { date: range.last }),
    ],
  };
}
