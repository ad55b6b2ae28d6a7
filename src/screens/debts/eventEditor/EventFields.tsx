import { useTranslation } from 'react-i18next';
import { PickerField, ToggleField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import { MoneyField } from '../../../components/forms/MoneyField';
import { TextField } from '../../../components/forms/TextField';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { addMonths } from '../../../domain/day';
import type { DebtEvent } from '../../../domain/records';
import { useScenarioOptions } from '../../shared/useRecordOptions';

const USUAL_FREE_MONTHS = [6, 12, 24];

interface EventFieldsProps {
  form: FormFields<DebtEvent>;
}

function InterestFreeFields({ form }: EventFieldsProps) {
  const { t } = useTranslation();
  const date = useInputValue(form, 'date');
  const lastFreeDay = useInputValue(form, 'interestFreeUntil');
  return (
    <>
      <DateField
        form={form}
        name="interestFreeUntil"
        label={t('debtEventEditor.freeUntil')}
        hint={t('debtEventEditor.freeUntilHint')}
      />
      {date !== undefined && (
        <ChipGroup
          isStretched
          label={t('debtEventEditor.freePeriod')}
          options={USUAL_FREE_MONTHS.map((count) => ({
            value: addMonths(date, count),
            label: t('debtEventEditor.freeMonths', { count }),
          }))}
          value={lastFreeDay}
          onChange={(day) => form.setInput('interestFreeUntil', day)}
        />
      )}
    </>
  );
}

export function EventEssentialsCard({ form }: EventFieldsProps) {
  const { t } = useTranslation();
  const type = useInputValue(form, 'type');
  const isLimit = type === 'limit_change';
  const isMonthly = useInputValue(form, 'repeatMonthly') === true && type === 'extra_payment';
  return (
    <Card>
      <MoneyField
        form={form}
        name="amount"
        label={t(isLimit ? 'debtEventEditor.newLimit' : 'common.amount')}
      />
      <DateField
        form={form}
        name="date"
        label={t(isLimit || isMonthly ? 'debtEventEditor.from' : 'common.date')}
      />
      {type === 'purchase' && <InterestFreeFields form={form} />}
      {type === 'extra_payment' && (
        <ToggleField form={form} name="repeatMonthly" label={t('debtEventEditor.repeat')} />
      )}
      {isMonthly && (
        <DateField
          form={form}
          name="until"
          label={t('debtEventEditor.until')}
          hint={t('debtEventEditor.untilHint')}
        />
      )}
    </Card>
  );
}

export function EventContextCard({ form }: EventFieldsProps) {
  const { t } = useTranslation();
  const scenarioOptions = useScenarioOptions();
  const isBaseline = useInputValue(form, 'scenarioId') === undefined;
  return (
    <Card>
      <TextField
        form={form}
        name="note"
        label={t('common.note')}
        placeholder={t('common.form.optional')}
      />
      {scenarioOptions.length > 1 && (
        <PickerField
          form={form}
          name="scenarioId"
          label={t('debtEventEditor.scenario')}
          hint={t(isBaseline ? 'debtEventEditor.baselineHint' : 'debtEventEditor.scenarioHint')}
          options={scenarioOptions}
        />
      )}
    </Card>
  );
}
