import { useEditorForm } from '../../../components/forms/useEditorForm';
import type { DebtEvent } from '../../../domain/records';
import { validateRecord } from '../../../domain/validation/validateRecord';

/** Clears the fields that the form hides for the chosen type. */
function clearHiddenFields(event: Partial<DebtEvent>): Partial<DebtEvent> {
  const repeatMonthly = event.type === 'extra_payment' ? event.repeatMonthly : undefined;
  return {
    ...event,
    interestFreeUntil: event.type === 'purchase' ? event.interestFreeUntil : undefined,
    repeatMonthly,
    until: repeatMonthly ? event.until : undefined,
  };
}

export function useDebtEventForm(initialInput: Partial<DebtEvent>) {
  return useEditorForm<DebtEvent>({
    inputTypes: {
      amount: 'money',
      date: 'day',
      interestFreeUntil: 'day',
      until: 'day',
      note: 'text',
    },
    initialInput,
    buildResult: clearHiddenFields,
    validateResult: (event) => validateRecord('debtEvents', event),
  });
}
