import { useTranslation } from 'react-i18next';
import { useField } from '../../../components/forms/useField';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { CheckRow } from '../../../components/ui/CheckRow';
import { listSettleableAccounts } from '../../../engine/items/itemDraft';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { toggleId } from '../../../components/forms/toggleId';
import type { ItemForm } from './useItemForm';

/** Asks whether a new item that posts on the date of a stored balance is already part of it. */
export function AlreadyInBalanceField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const draft = useLiveResult(form, ['name']);
  const field = useField(form, 'settledAccountIds');
  const settledIds = field.value as string[];

  if (!draft) return null;
  return listSettleableAccounts(plan, draft.item).map(({ id, name, balance, balanceDate }) => (
    <CheckRow
      key={id}
      title={t('items.editor.alreadyInBalance', { balance })}
      subtitle={t('items.editor.alreadyInBalanceHint', { name, date: balanceDate })}
      isChecked={settledIds.includes(id)}
      onPress={() => field.onChange(toggleId(settledIds, id))}
    />
  ));
}
