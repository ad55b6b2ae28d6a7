import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { sumMoney } from '../../../domain/money';
import type { Posting } from '../../../engine/accounts/postings';
import { useFormat } from '../../../i18n/format';
import { PostingRow } from '../../shared/postings/PostingRow';

const MAX_UNFOLDED_COUNT = 4;

interface BudgetSharesProps {
  shares: readonly Posting[];
  showsAccounts: boolean;
}

/** A day's budget shares. Above MAX_UNFOLDED_COUNT, they start collapsed into one total. */
export function BudgetShares({ shares, showsAccounts }: BudgetSharesProps) {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || shares.length <= MAX_UNFOLDED_COUNT) {
    return shares.map((share, index) => (
      <PostingRow key={index} posting={share} showsAccount={showsAccounts} />
    ));
  }
  return (
    <ListRow
      isFlat
      icon="pie-chart-outline"
      tone="warning"
      title={t('dayDetail.budgetShares', { total: shares.length })}
      subtitle={t('dayDetail.showBudgetShares')}
      value={formatSignedMoney(sumMoney(shares.map(({ amount }) => amount)))}
      valueTone="negative"
      onPress={() => setIsExpanded(true)}
    />
  );
}
