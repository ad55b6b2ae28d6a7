import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { FoldingCard } from '../../../components/forms/FoldingCard';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useInputValue } from '../../../components/forms/useField';
import { formatDecimalMoney, type Money } from '../../../domain/money';
import { getExpectedBalance } from '../../../engine/checkIn/balanceReview';
import { listLateEntries } from '../../../engine/edits/confirmBalances';
import { useFormat } from '../../../i18n/format';
import { PastEntries, type ReviewProps } from './PastEntries';
import { UpcomingEntries } from './UpcomingEntries';

function describeDifference(t: TFunction, typedBalance: Money | undefined, balance: Money): string {
  if (typedBalance === undefined) return t('checkIn.sheet.balanceHint', { balance });
  if (typedBalance === balance) return t('checkIn.sheet.asExpected');
  const amount = Math.abs(typedBalance - balance);
  return t(typedBalance > balance ? 'checkIn.sheet.higher' : 'checkIn.sheet.lower', {
    amount,
    balance,
  });
}

export function AccountReview({
  isInitiallyOpen,
  ...props
}: ReviewProps & { isInitiallyOpen: boolean }) {
  const { form, review, ...answerState } = props;
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useFormat();
  const balanceField = form.getBalanceField(review);
  const dateFields = listLateEntries([review], answerState.answers).map(form.getDateField);
  const typedBalance = useInputValue(form, balanceField);
  const expectedBalance = getExpectedBalance(review, answerState.answers);

  return (
    <FoldingCard
      form={form}
      fields={[balanceField, ...dateFields]}
      title={review.account.name}
      summary={formatMoney(typedBalance ?? expectedBalance)}
      isInitiallyOpen={isInitiallyOpen}
      isOutlined
    >
      <MoneyField
        form={form}
        name={balanceField}
        label={t('checkIn.sheet.balance')}
        placeholder={
          Number.isSafeInteger(expectedBalance)
            ? formatDecimal(formatDecimalMoney(expectedBalance))
            : ''
        }
        hint={describeDifference(t, typedBalance, expectedBalance)}
        isSigned
      />
      <PastEntries {...props} />
      <UpcomingEntries entries={review.entries} {...answerState} />
    </FoldingCard>
  );
}
