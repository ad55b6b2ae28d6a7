import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { Notice } from '../../../components/ui/Notice';
import type { Scenario } from '../../../domain/records';
import { listOverlappingScenarios } from '../../../domain/scenarioRecords';
import { mergeScenario } from '../../../engine/scenarios/mergeScenario';
import { createId } from '../../../state/createId';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectPlan } from '../../../state/selectors/planSelectors';
import { viewChanged } from '../../../state/slices/viewSlice';
import { usePlanEditor } from '../../shared/usePlanEditor';

/** Confirms "Make this my plan". */
export function MergeDialog({ scenario, onClose }: { scenario: Scenario; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applyEdit = usePlanEditor();
  const plan = useAppSelector(selectPlan);

  function confirmMerge() {
    onClose();
    const message = t('scenarios.merge.done', { name: scenario.name });
    if (applyEdit(mergeScenario(scenario.id, createId), { message, isUndoable: true })) {
      dispatch(viewChanged({ scenarioId: undefined, isComparing: false }));
    }
  }

  return (
    <Dialog
      icon="checkmark-done-outline"
      title={t('scenarios.merge.title', { name: scenario.name })}
      message={t('scenarios.merge.message')}
      actions={[{ label: t('scenarios.merge.confirm'), onPress: confirmMerge }]}
      onCancel={onClose}
    >
      {plan.scenarios.length > 1 && (
        <Notice tone="scenario" message={t('scenarios.merge.others')} />
      )}
      {listOverlappingScenarios(plan, scenario.id).map(({ id, name }) => (
        <Notice key={id} tone="warning" message={t('scenarios.merge.overlap', { name })} />
      ))}
    </Dialog>
  );
}
