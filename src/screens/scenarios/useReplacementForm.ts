import { useState } from 'react';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { COLLECTIONS } from '../../domain/collections';
import { getMonthIndex, getMonthStart } from '../../domain/day';
import { findById } from '../../domain/plan';
import type { Item } from '../../domain/records';
import { validateFields } from '../../domain/validation/validateRecord';
import type { Violation } from '../../domain/validation/violation';
import type { IncomeReplacement } from '../../engine/scenarios/replaceIncome';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';

type ReplacementInput = Omit<IncomeReplacement, 'oldIncome'> & { oldIncomeId: string };

const { name, expected, start, end } = COLLECTIONS.items.fields;
const FIELDS = { name, expected, from: start, firstPayday: end };

function validateReplacement(replacement: Partial<IncomeReplacement>): Violation[] {
  const { from = -Infinity, firstPayday = Infinity } = replacement;
  const violations = validateFields(FIELDS, replacement);
  if (firstPayday < from) violations.push({ field: 'firstPayday', reason: 'endBeforeStart' });
  return violations;
}

export function useReplacementForm(
  incomes: readonly Item[],
  initialFields: Pick<Item, 'name' | 'scenarioId'>,
) {
  const [id] = useState(createId);
  const from = getMonthStart(getMonthIndex(useAppSelector(selectToday)) + 1);
  return useEditorForm<ReplacementInput, IncomeReplacement>({
    inputTypes: { name: 'text', expected: 'money', from: 'day', firstPayday: 'day' },
    initialInput: { ...initialFields, id, from, oldIncomeId: incomes[0]?.id },
    buildResult: ({ oldIncomeId, ...input }) => ({
      ...input,
      oldIncome: findById(incomes, oldIncomeId),
    }),
    validateResult: validateReplacement,
  });
}
