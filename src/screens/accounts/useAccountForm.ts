import { useEditorForm } from '../../components/forms/useEditorForm';
import { toMoney } from '../../domain/money';
import type { Account } from '../../domain/records';
import { validateRecord } from '../../domain/validation/validateRecord';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';

/** Converts between a credit account's signed balance and the amount owed, in either direction. */
function negateCreditBalance(account: Partial<Account>): Partial<Account> {
  if (account.type !== 'credit' || account.balance === undefined) return account;
  return { ...account, balance: toMoney(-account.balance) };
}

export function useAccountForm(id: string, existing: Account | undefined) {
  const today = useAppSelector(selectToday);
  return useEditorForm<Account>({
    inputTypes: {
      name: 'text',
      balance: 'money',
      balanceDate: 'day',
      overdraftLimit: 'money',
      overdraftApr: 'rate',
      creditApr: 'rate',
      interestPostDay: 'integer',
      target: 'money',
    },
    initialInput: existing
      ? negateCreditBalance(existing)
      : {
          id,
          type: 'current',
          balanceDate: today,
          interestPostDay: 1,
          includeInCombined: true,
          archived: false,
        },
    buildResult: negateCreditBalance,
    validateResult: (account) => validateRecord('accounts', account),
  });
}

export type AccountForm = ReturnType<typeof useAccountForm>;
