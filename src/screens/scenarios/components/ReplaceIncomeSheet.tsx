import { useTranslation } from 'react-i18next';
import { PickerField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { MoneyField } from '../../../components/forms/MoneyField';
import { TextField } from '../../../components/forms/TextField';
import { useInputValue } from '../../../components/forms/useField';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { TileGrid } from '../../../components/layout/TileGrid';
import { Notice } from '../../../components/ui/Notice';
import { findById } from '../../../domain/plan';
import type { Item } from '../../../domain/records';
import {
  getAdjacentPaydays,
  replaceIncome,
  type IncomeReplacement,
} from '../../../engine/scenarios/replaceIncome';
import { useFormat } from '../../../i18n/format';
import { createId } from '../../../state/createId';
import { describeSchedule } from '../../items/describeSchedule';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { useReplacementForm } from '../useReplacementForm';

interface ReplaceIncomeSheetProps {
  scenarioId: string;
  incomes: readonly Item[];
  onClose(): void;
}

function PaydayNotice({ form }: { form: ReturnType<typeof useReplacementForm> }) {
  const { t } = useTranslation();
  const replacement = useLiveResult(form, ['name', 'expected']);
  if (!replacement) return null;
  const { lastOld, firstNew } = getAdjacentPaydays(replacement);
  const sentences = [
    lastOld !== undefined && t('scenarios.replaceIncome.lastOld', { date: lastOld }),
    firstNew !== undefined && t('scenarios.replaceIncome.firstNew', { date: firstNew }),
  ];
  return <Notice icon="calendar-outline" message={sentences.filter(Boolean).join(' ')} />;
}

export function ReplaceIncomeSheet({ scenarioId, incomes, onClose }: ReplaceIncomeSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const applyEdit = usePlanEditor();
  const form = useReplacementForm(incomes, {
    scenarioId,
    name: t('scenarios.replaceIncome.defaultName'),
  });
  const oldIncome = findById(incomes, useInputValue(form, 'oldIncomeId'));

  function saveReplacement(replacement: IncomeReplacement) {
    onClose();
    const message = t('scenarios.replaceIncome.saved');
    applyEdit(replaceIncome(replacement, createId), { message, isUndoable: true });
  }

  return (
    <FormSheet
      title={t('scenarios.replaceIncome.title')}
      form={form}
      onSave={saveReplacement}
      onClose={onClose}
    >
      <PickerField
        form={form}
        name="oldIncomeId"
        label={t('scenarios.replaceIncome.oldIncome')}
        hint={oldIncome && describeSchedule(t, format, oldIncome)}
        options={incomes.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField form={form} name="from" label={t('scenarios.replaceIncome.from')} />
      <TileGrid>
        <TextField form={form} name="name" label={t('scenarios.replaceIncome.name')} />
        <MoneyField form={form} name="expected" label={t('scenarios.replaceIncome.amount')} />
      </TileGrid>
      <DateField
        form={form}
        name="firstPayday"
        label={t('scenarios.replaceIncome.firstPayday')}
        hint={t('scenarios.replaceIncome.firstPaydayHint')}
      />
      <PaydayNotice form={form} />
    </FormSheet>
  );
}
