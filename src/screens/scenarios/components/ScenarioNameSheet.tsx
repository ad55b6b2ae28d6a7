import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import type { Scenario } from '../../../domain/records';
import { validateRecord } from '../../../domain/validation/validateRecord';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { SuggestedNameField } from '../../../components/forms/SuggestedNameField';
import { useEditedRecord } from '../../shared/useEditedRecord';
import { useScenarioOptions } from '../../shared/useRecordOptions';

interface ScenarioNameSheetProps {
  /** Undefined names a new scenario. */
  scenarioId?: string;
  onSave(scenario: Scenario): void;
  onClose(): void;
}

export function ScenarioNameSheet({ scenarioId, ...sheetProps }: ScenarioNameSheetProps) {
  const { t } = useTranslation();
  const { id, existing } = useEditedRecord('scenarios', scenarioId);
  const today = useAppSelector(selectToday);
  const otherNames = useScenarioOptions()
    .filter(({ value }) => value !== id)
    .map(({ label }) => label.toLowerCase());
  const isDuplicateName = (name = '') => otherNames.includes(name.toLowerCase());
  const form = useEditorForm<Scenario>({
    inputTypes: { name: 'text' },
    initialInput: existing ?? { id, createdAt: today },
    validateResult: (scenario) =>
      isDuplicateName(scenario.name)
        ? [{ field: 'name', reason: 'duplicateName' }]
        : validateRecord('scenarios', scenario),
  });
  return (
    <FormSheet
      {...sheetProps}
      title={t(existing ? 'scenarios.rename' : 'scenarios.add')}
      saveLabel={existing ? undefined : t('scenarios.create')}
      form={form}
    >
      <SuggestedNameField
        form={form}
        placeholder={t('scenarios.namePlaceholder')}
        suggestions={t('scenarios.suggestions', { returnObjects: true }).filter(
          (name) => !isDuplicateName(name),
        )}
      />
    </FormSheet>
  );
}
