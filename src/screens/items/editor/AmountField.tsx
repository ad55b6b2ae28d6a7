import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { isInScenario } from '../../../domain/plan';
import type { ItemDraft } from '../../../engine/items/itemDraft';
import { listNextOccurrences } from '../../../engine/schedule/occurrences';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import type { ItemForm } from './useItemForm';

/** The expected amount, with a note whenever a change or a rise overrides it. */
export function AmountField({ form }: { form: ItemForm }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const draft = useLiveResult(form, ['name']);

  function describeOverride({ item, changes }: ItemDraft): string | undefined {
    const ownChanges = changes.filter((change) => isInScenario(change, item.scenarioId));
    const [next] = listNextOccurrences(item, ownChanges, today, 1);
    if (!next || next.expected === item.expected) return undefined;
    return t('items.editor.overriddenAmount', { amount: next.expected });
  }

  return (
    <MoneyField
      form={form}
      name="expected"
      label={t('common.amount')}
      hint={draft && describeOverride(draft)}
    />
  );
}
