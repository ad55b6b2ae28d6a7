import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { SaveBar } from '../../../components/forms/SaveBar';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { useField } from '../../../components/forms/useField';
import { Sheet } from '../../../components/overlays/Sheet';
import { Notice } from '../../../components/ui/Notice';
import { RadioList } from '../../../components/ui/RadioList';
import { COLLECTIONS } from '../../../domain/collections';
import type { Day } from '../../../domain/day';
import type { Item } from '../../../domain/records';
import { validateFields } from '../../../domain/validation/validateRecord';
import { deferAmount } from '../../../engine/items/deferAmount';
import type { ItemDraft } from '../../../engine/items/itemDraft';
import { createId } from '../../../state/createId';
import { useAppSelector } from '../../../state/hooks';
import { selectNextChangeDate } from '../../../state/selectors/itemSelectors';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';

interface ScopeInput {
  scope: 'scenario' | 'fromDate' | 'always';
  from: Day;
}

interface AmountScopeSheetProps {
  existing: Item;
  /** The edited item, whose amount differs from that of `existing`. */
  draft: ItemDraft;
  onSave(draft: ItemDraft): void;
  onClose(): void;
}

const FROM_FIELD = { from: COLLECTIONS.itemChanges.fields.from };

/** Asks whether a new amount applies from a date or always. */
export function AmountScopeSheet({ existing, draft, onSave, onClose }: AmountScopeSheetProps) {
  const { t } = useTranslation();
  const viewedScenario = useAppSelector(selectViewedScenario);
  const scenario = existing.scenarioId === undefined ? viewedScenario : undefined;
  const form = useEditorForm<ScopeInput>({
    inputTypes: { from: 'day' },
    initialInput: {
      scope: 'fromDate',
      from: useAppSelector((state) => selectNextChangeDate(state, existing)),
    },
    validateResult: (input) => (input.scope === 'always' ? [] : validateFields(FROM_FIELD, input)),
  });
  const scopeField = useField(form, 'scope');
  const scopes: ScopeInput['scope'][] = ['fromDate', 'always'];
  if (scenario) scopes.push('scenario');
  const hasRange = (existing.low ?? existing.high) !== undefined;

  function saveScope({ scope, from }: ScopeInput) {
    const scenarioId = scope === 'scenario' ? scenario?.id : existing.scenarioId;
    onSave(
      scope === 'always' ? draft : deferAmount(existing, draft, { from, scenarioId }, createId),
    );
  }

  return (
    <Sheet
      title={t('items.amountScope.title')}
      subtitle={t('items.amountScope.subtitle', { amount: draft.item.expected })}
      footer={<SaveBar form={form} onSave={saveScope} />}
      onClose={onClose}
    >
      <RadioList
        label={t('items.amountScope.title')}
        options={scopes.map((value) => ({
          value,
          title: t(`items.amountScope.${value}.title`, { name: scenario?.name ?? '' }),
          subtitle: t(`items.amountScope.${value}.hint`),
        }))}
        value={scopeField.value}
        onChange={scopeField.onChange}
      />
      {scopeField.value === 'always' && draft.changes.some(({ type }) => type === 'amount') && (
        <Notice message={t('items.amountScope.changesStillApply')} />
      )}
      {scopeField.value !== 'always' && (
        <DateField
          form={form}
          name="from"
          label={t('items.changes.from')}
          hint={hasRange ? t('items.amountScope.rangeHint') : undefined}
        />
      )}
    </Sheet>
  );
}
