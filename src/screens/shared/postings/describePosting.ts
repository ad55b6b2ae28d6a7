import type { TFunction } from 'i18next';
import type { IconCircleProps } from '../../../components/ui/IconCircle';
import { findById, type Plan } from '../../../domain/plan';
import type { Account, Item } from '../../../domain/records';
import type { Posting } from '../../../engine/accounts/postings';
import { getItemFlow, ITEM_FLOW_STYLES } from '../items/itemFlow';

interface PostingDescription extends Pick<IconCircleProps, 'icon' | 'tone'> {
  title: string;
  /** What kind of posting it is, where the title does not say. */
  detail?: string;
}

function describeTransfer(t: TFunction, posting: Posting, transfer: Item, plan: Plan): string {
  const getName = (accountId?: string) => findById(plan.accounts, accountId)?.name ?? '';
  const from = getName(transfer.accountId);
  const to = getName(transfer.toAccountId);
  if (posting.status === 'internal') return t('posting.internalTransfer', { from, to });
  return posting.accountId === transfer.accountId
    ? t('posting.transferTo', { name: to })
    : t('posting.transferFrom', { name: from });
}

function describeInterest(t: TFunction, amount: number, account: Account): string {
  if (amount > 0) return t('posting.interestEarned');
  return t(account.type === 'credit' ? 'posting.creditInterestCharged' : 'posting.interestCharged');
}

/** Returns the name and the icon of a posting. */
export function describePosting(t: TFunction, posting: Posting, plan: Plan): PostingDescription {
  const { kind, source } = posting;
  switch (kind) {
    case 'item':
      return { ...ITEM_FLOW_STYLES[getItemFlow(source)], title: source.name };
    case 'transfer':
      return {
        ...ITEM_FLOW_STYLES.transfer,
        title: source.name,
        detail: describeTransfer(t, posting, source, plan),
      };
    case 'spend': {
      const category = findById(plan.categories, source.categoryId);
      const name = source.note || (findById(plan.budgets, source.budgetId) ?? category)?.name;
      return {
        tone: 'warning',
        icon: 'receipt-outline',
        title: name ?? t('posting.spend'),
        detail: t('posting.loggedSpend'),
      };
    }
    case 'budgetShare':
      return {
        tone: 'warning',
        icon: 'pie-chart-outline',
        title: source.name,
        detail: t('posting.budgetShare'),
      };
    case 'debtPayment':
      return {
        icon: 'card-outline',
        tone: 'negative',
        title: source.name,
        detail: t('posting.debtPayment'),
      };
    case 'interest':
      return {
        icon: 'business-outline',
        tone: posting.amount > 0 ? 'positive' : 'negative',
        title: describeInterest(t, posting.amount, source),
      };
  }
}
