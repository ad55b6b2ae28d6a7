import { useTranslation } from 'react-i18next';
import { composeEdits } from '../../domain/edits/composeEdits';
import { saveProposedItems, type ProposedItem } from '../../domain/edits/saveProposedItems';
import { saveRecord } from '../../domain/edits/saveRecords';
import { createId } from '../../state/createId';
import { useAppStore } from '../../state/hooks';
import { selectViewedScenario } from '../../state/selectors/viewSelectors';
import { viewChanged } from '../../state/slices/viewSlice';
import { usePlanEditor } from '../shared/usePlanEditor';

/** `viewed` is the scenario, or the baseline, that the answer was computed for. */
export type SaveDestination = 'viewed' | 'newScenario';

interface AnswerRecords {
  items: readonly ProposedItem[];
  name: string;
  /** Defaults to `name`. */
  scenarioName?: string;
}

/** Returns a function that saves an answer as an undoable edit, and tells whether it applied. */
export function useSaveAnswer(): (destination: SaveDestination, records: AnswerRecords) => boolean {
  const { t } = useTranslation();
  const store = useAppStore();
  const applyEdit = usePlanEditor();

  function saveToViewed({ items, name }: AnswerRecords): boolean {
    const scenario = selectViewedScenario(store.getState());
    const message = scenario
      ? t('answers.save.addedToScenario', { name: scenario.name })
      : t('answers.save.addedToPlan');
    const edit = saveProposedItems(items, { name, scenarioId: scenario?.id }, createId);
    return applyEdit(edit, { message, isUndoable: true });
  }

  function saveToNewScenario({ items, name, scenarioName = name }: AnswerRecords): boolean {
    const scenario = { id: createId(), name: scenarioName, createdAt: store.getState().today };
    const edit = composeEdits(
      saveRecord('scenarios', scenario),
      saveProposedItems(items, { name, scenarioId: scenario.id }, createId),
    );
    const message = t('answers.save.savedAsScenario', { name: scenarioName });
    const isApplied = applyEdit(edit, { message, isUndoable: true });
    if (isApplied) store.dispatch(viewChanged({ scenarioId: scenario.id }));
    return isApplied;
  }

  return (destination, records) =>
    destination === 'viewed' ? saveToViewed(records) : saveToNewScenario(records);
}
