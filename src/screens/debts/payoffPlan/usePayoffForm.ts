import { useEditorForm, type EditorForm } from '../../../components/forms/useEditorForm';
import { COLLECTIONS } from '../../../domain/collections';
import { addDays, getLaterDay, type Day } from '../../../domain/day';
import { toMoney, type Money } from '../../../domain/money';
import type { Debt } from '../../../domain/records';
import { validateFields } from '../../../domain/validation/validateRecord';
import type { Violation } from '../../../domain/validation/violation';

export interface PayoffRequest {
  monthlyExtra: Money;
  start: Day;
  debtIds: readonly string[];
}

export type PayoffForm = EditorForm<PayoffRequest, PayoffRequest>;

function validateRequest(request: Partial<PayoffRequest>): Violation[] {
  const { amount, date } = COLLECTIONS.debtEvents.fields;
  const violations = validateFields({ monthlyExtra: amount, start: date }, request);
  if (!request.debtIds?.length) violations.push({ field: 'debtIds', reason: 'required' });
  return violations;
}

/** A mortgage would dominate the result, so it takes part by default only if nothing else can. */
function listDefaultDebtIds(candidates: readonly Debt[]): string[] {
  const otherDebts = candidates.filter(({ type }) => type !== 'mortgage');
  return (otherDebts.length > 0 ? otherDebts : candidates).map(({ id }) => id);
}

export function usePayoffForm(candidates: readonly Debt[], today: Day): PayoffForm {
  const tomorrow = addDays(today, 1);
  return useEditorForm<PayoffRequest>({
    inputTypes: { monthlyExtra: 'money', start: 'day' },
    initialInput: { start: tomorrow, debtIds: listDefaultDebtIds(candidates) },
    buildResult: ({ monthlyExtra = toMoney(0), start, debtIds }) => ({
      monthlyExtra,
      start: start === undefined ? undefined : getLaterDay(start, tomorrow),
      debtIds,
    }),
    validateResult: validateRequest,
  });
}
