import { useEditorForm } from '../../../components/forms/useEditorForm';
import {
  applyPaymentRule,
  getPaymentRule,
  isCardType,
  type PaymentRule,
} from '../../../domain/debts/debtTerms';
import type { Debt } from '../../../domain/records';
import { validateRecord } from '../../../domain/validation/validateRecord';
import type { Violation } from '../../../domain/validation/violation';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { selectDefaultAccountId } from '../../../state/selectors/viewSelectors';

export interface DebtInput extends Debt {
  rule: PaymentRule;
}

/** A loan shows the limit only if it was stored with one, as an imported loan can be. */
export function hasLimitField(type: Debt['type'] | undefined, stored: Partial<Debt> = {}): boolean {
  return isCardType(type) || stored.limit !== undefined;
}

/** The domain reports a missing minimum on `minFixed`, which only the fixed rule shows. */
function validateDebt(debt: Partial<Debt>, { rule }: Partial<DebtInput>): Violation[] {
  return validateRecord('debts', debt).map((violation) =>
    violation.field === 'minFixed' && rule !== 'fixed'
      ? { ...violation, field: 'minPercent' }
      : violation,
  );
}

/** `isNewBalance` opens `existing` with an empty balance that is dated today. */
export function useDebtForm(id: string, existing: Debt | undefined, isNewBalance = false) {
  const today = useAppSelector(selectToday);
  const accountId = useAppSelector(selectDefaultAccountId);
  const emptyBalance = { balance: undefined, balanceDate: today };
  return useEditorForm<DebtInput, Debt>({
    inputTypes: {
      name: 'text',
      balance: 'money',
      balanceDate: 'day',
      apr: 'rate',
      limit: 'money',
      minFixed: 'money',
      minPercent: 'rate',
      minFloor: 'money',
      paymentDay: 'integer',
    },
    initialInput: existing
      ? { ...existing, rule: getPaymentRule(existing), ...(isNewBalance && emptyBalance) }
      : { id, type: 'loan', rule: 'fixed', accountId, ...emptyBalance },
    buildResult({ rule = 'fixed', ...debt }) {
      const limit = hasLimitField(debt.type, existing) ? debt.limit : undefined;
      return applyPaymentRule({ ...debt, limit }, rule);
    },
    validateResult: validateDebt,
  });
}
