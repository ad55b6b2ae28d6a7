import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/forms/choiceFields';
import { useInputValue } from '../../../components/forms/useField';
import { Notice } from '../../../components/ui/Notice';
import { findById } from '../../../domain/plan';
import { useAppSelector } from '../../../state/hooks';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';
import type { ItemForm } from './useItemForm';

/** States whether Save changes the baseline or a scenario, wherever either could be expected. */
export function ScopeNotice({ form, isNew }: { form: ItemForm; isNew: boolean }) {
  const { t } = useTranslation();
  const scope = useInputValue(form, 'scenarioId') === undefined ? 'baseline' : 'scenario';
  const scenario = useAppSelector(
    (state) =>
      findById(state.plan.scenarios, form.initialInput.scenarioId) ?? selectViewedScenario(state),
  );
  if (!scenario) return null;
  return (
    <Notice
      tone="scenario"
      message={t(`items.scope.${isNew ? 'new' : 'existing'}.${scope}`, { name: scenario.name })}
    >
      {isNew && (
        <SegmentedField
          form={form}
          name="scenarioId"
          label={t('items.scope.label')}
          options={[
            { value: scenario.id, label: t('items.scope.thisScenario') },
            { value: undefined, label: t('common.baseline') },
          ]}
        />
      )}
    </Notice>
  );
}
