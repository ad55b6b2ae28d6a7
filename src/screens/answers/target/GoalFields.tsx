import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PickerField } from '../../../components/forms/choiceFields';
import { DateField } from '../../../components/forms/DateField';
import type { FormFields } from '../../../components/forms/useEditorForm';
import { useInputValue } from '../../../components/forms/useField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { getHorizonEnd } from '../../../domain/horizon';
import type { SavingGoal } from '../../../engine/answers/targetSaving';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { useAccountOptions } from '../../shared/useRecordOptions';

const DEADLINE_SHORTCUTS = ['6M', '1Y', '2Y', '5Y'] as const;

export function GoalFields({ form }: { form: FormFields<SavingGoal> }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const sourceOptions = useAccountOptions().filter(
    ({ value }) => value !== form.initialInput.accountId,
  );
  return (
    <>
      <View>
        <DateField form={form} name="deadline" label={t('answers.target.deadline')} />
        <ChipGroup
          isStretched
          label={t('answers.target.deadlineShortcuts')}
          options={DEADLINE_SHORTCUTS.map((horizon) => ({
            value: getHorizonEnd(today, horizon),
            label: t(`common.horizons.${horizon}`),
          }))}
          value={useInputValue(form, 'deadline')}
          onChange={(deadline) => form.setInput('deadline', deadline)}
        />
      </View>
      <PickerField
        form={form}
        name="sourceId"
        label={t('common.paidFrom')}
        options={[...sourceOptions, { value: undefined, label: t('answers.target.outside') }]}
      />
      <DateField form={form} name="start" label={t('answers.target.start')} />
    </>
  );
}
