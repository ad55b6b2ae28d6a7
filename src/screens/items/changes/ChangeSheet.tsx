import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { MoneyField } from '../../../components/forms/MoneyField';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import type { Option } from '../../../components/ui/option';
import type { ItemChange } from '../../../domain/records';
import { validateRecord } from '../../../domain/validation/validateRecord';
import type { Violation } from '../../../domain/validation/violation';

/** A saved change, or the initial fields of a new one. */
export type InitialChange = Partial<ItemChange> & Pick<ItemChange, 'id' | 'type'>;

interface ChangeSheetProps {
  change: InitialChange;
  subtitle?: string;
  saveLabel?: string;
  /** Lets the user choose the item. */
  itemOptions?: readonly Option<string>[];
  /** Lets the user choose the baseline or a scenario. */
  scenarioOptions?: readonly Option<string | undefined>[];
  onSave(change: ItemChange): void;
  onRemove?(): void;
  onClose(): void;
}

/** The type of a change is not a field here, so what it requires is simply required. */
function validateChange(change: Partial<ItemChange>): Violation[] {
  return validateRecord('itemChanges', change).map((violation) =>
    violation.reason === 'missingPartner' ? { ...violation, reason: 'required' } : violation,
  );
}

/** Edits one pause or new amount. */
export function ChangeSheet(props: ChangeSheetProps) {
  const { change, itemOptions, scenarioOptions, onRemove, ...sheetProps } = props;
  const { t } = useTranslation();
  const form = useEditorForm<ItemChange>({
    inputTypes: { from: 'day', until: 'day', amount: 'money' },
    initialInput: change,
    validateResult: validateChange,
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t(`items.changes.${change.type}.title`)}
      form={form}
      secondaryAction={onRemove && { label: t('items.changes.remove'), onPress: onRemove }}
    >
      {itemOptions && (
        <PickerField
          form={form}
          name="itemId"
          label={t('items.changes.item')}
          options={itemOptions}
        />
      )}
      {scenarioOptions && (
        <PickerField
          form={form}
          name="scenarioId"
          label={t('items.scope.label')}
          options={scenarioOptions}
        />
      )}
      {change.type === 'amount' && (
        <MoneyField form={form} name="amount" label={t('items.changes.amount.title')} />
      )}
      <DateField form={form} name="from" label={t('items.changes.from')} />
      <DateField
        form={form}
        name="until"
        label={t('items.changes.until')}
        hint={t('items.changes.untilHint')}
      />
    </FormSheet>
  );
}
