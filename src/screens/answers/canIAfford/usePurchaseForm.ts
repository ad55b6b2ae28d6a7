import { useEditorForm } from '../../../components/forms/useEditorForm';
import { COLLECTIONS } from '../../../domain/collections';
import { validateFields } from '../../../domain/validation/validateRecord';
import type { Purchase } from '../../../engine/answers/affordability';
import { useAppSelector } from '../../../state/hooks';
import { selectDefaultAccountId } from '../../../state/selectors/viewSelectors';

export interface PurchaseInput extends Purchase {
  name?: string;
}

const { accountId, expected, name } = COLLECTIONS.items.fields;
const PURCHASE_FIELDS = { accountId, amount: expected, name: { ...name, isOptional: true } };

export function usePurchaseForm() {
  return useEditorForm<PurchaseInput>({
    inputTypes: { amount: 'money', name: 'text' },
    initialInput: { frequency: 'once', accountId: useAppSelector(selectDefaultAccountId) },
    validateResult: (result) => validateFields(PURCHASE_FIELDS, result),
  });
}
