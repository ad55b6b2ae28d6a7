import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBalanceTone, getCashflowTone } from '../../../components/ui/amountTones';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { Posting } from '../../../engine/accounts/postings';
import type { DayDetail } from '../../../engine/views/dayDetail';
import { useFormat } from '../../../i18n/format';
import { PostingRow } from '../../shared/postings/PostingRow';
import { BudgetShares } from './BudgetShares';

interface DayLedgerProps {
  detail: DayDetail;
  showsAccounts: boolean;
  onOpenPosting(posting: Posting): void;
}

/** The lines that lead from a day's opening balance to its closing balance. */
export function DayLedger({ detail, showsAccounts, onOpenPosting }: DayLedgerProps) {
  const { openingBalance, joiningAccounts, postings, net } = detail;
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormat();
  const hasAssumedInterest = postings.some(
    (posting) =>
      posting.kind === 'interest' && posting.hasAssumedDays && posting.status === 'counted',
  );
  return (
    <>
      <ValueRow
        title={t('dayDetail.openingBalance')}
        value={formatMoney(openingBalance)}
        valueTone={getBalanceTone(openingBalance)}
      />
      {joiningAccounts.map(({ id, name, balance }) => (
        <ValueRow
          key={id}
          title={t('dayDetail.joiningAccount', { name })}
          value={formatSignedMoney(balance)}
        />
      ))}
      <View className="gap-1 border-y border-border py-2">
        {postings
          .filter(({ kind }) => kind !== 'budgetShare')
          .map((posting, index) => (
            <PostingRow
              key={index}
              posting={posting}
              showsAccount={showsAccounts}
              onPress={posting.kind === 'interest' ? undefined : () => onOpenPosting(posting)}
            />
          ))}
        <BudgetShares
          shares={postings.filter(({ kind }) => kind === 'budgetShare')}
          showsAccounts={showsAccounts}
        />
        {postings.length === 0 && (
          <Text size={14} tone="secondary" className="py-4 text-center">
            {t('dayDetail.empty')}
          </Text>
        )}
      </View>
      <ValueRow
        title={t('dayDetail.net')}
        value={formatSignedMoney(net)}
        valueTone={getCashflowTone(net)}
      />
      {hasAssumedInterest && <Notice message={t('dayDetail.assumedInterest')} />}
    </>
  );
}
