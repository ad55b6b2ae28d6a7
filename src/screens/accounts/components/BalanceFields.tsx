import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { listNewBalanceEntries } from '../../../engine/edits/saveAccount';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { UpcomingEntries } from '../../checkIn/components/UpcomingEntries';
import type { AnswerState } from '../../checkIn/useReviewAnswers';
import type { AccountForm } from '../useAccountForm';
import { useBalanceDateDefault } from '../../shared/useBalanceDateDefault';

interface BalanceFieldsProps extends AnswerState {
  form: AccountForm;
  isCredit: boolean;
}

export function BalanceFields({ form, isCredit, ...answerState }: BalanceFieldsProps) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const draft = useLiveResult(form, ['name']);
  const entries = useMemo(() => (draft ? listNewBalanceEntries(plan, draft) : []), [plan, draft]);
  useBalanceDateDefault(form);
  return (
    <>
      <MoneyField
        form={form}
        name="balance"
        label={t(isCredit ? 'accounts.editor.amountOwed' : 'accounts.editor.balance')}
        hint={isCredit ? t('accounts.editor.creditNote') : undefined}
        isSigned
      />
      <DateField form={form} name="balanceDate" label={t('accounts.editor.balanceDate')} />
      <UpcomingEntries entries={entries} {...answerState} />
    </>
  );
}
