import { useTranslation } from 'react-i18next';
import { ToggleField } from '../../../components/forms/choiceFields';
import { useInputValue } from '../../../components/forms/useField';
import { Text } from '../../../components/ui/Text';
import { findById } from '../../../domain/plan';
import type { Spend } from '../../../domain/records';
import { getBalanceInclusion } from '../../../domain/spendBalance';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import type { SpendForm } from '../useSpendForm';

interface BalanceInclusionFieldProps {
  form: SpendForm;
  storedSpend?: Spend;
}

/** Asks whether the stored balance includes the spend, or states that it does. */
export function BalanceInclusionField({ form, storedSpend }: BalanceInclusionFieldProps) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const accountId = useInputValue(form, 'accountId');
  const date = useInputValue(form, 'date');
  const account = findById(plan.accounts, accountId);
  const inclusion = getBalanceInclusion(plan, { accountId, date }, storedSpend);
  if (!account || inclusion === 'excluded') return null;

  const values = { balance: account.balance, date: account.balanceDate };
  if (inclusion === 'included') {
    return (
      <Text size={13} tone="secondary">
        {t('spends.beforeBalanceDate', values)}
      </Text>
    );
  }
  return (
    <ToggleField
      form={form}
      name="isSettled"
      label={t('spends.isInBalance')}
      hint={t('spends.isInBalanceHint', values)}
    />
  );
}
