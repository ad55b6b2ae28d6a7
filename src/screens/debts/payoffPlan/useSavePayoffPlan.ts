import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/overlays/toast';
import { savePayoffPlan } from '../../../domain/edits/savePayoffPlan';
import type { Strategy } from '../../../engine/payoffPlan/strategies';
import type { Projection } from '../../../engine/projectPlan';
import { createId } from '../../../state/createId';
import { useAppDispatch } from '../../../state/hooks';
import { viewChanged } from '../../../state/slices/viewSlice';
import { usePlanEditor } from '../../shared/usePlanEditor';
import type { PayoffRequest } from './usePayoffForm';
import { compareRequest } from './usePayoffResults';

/** Returns the function that saves a request as a scenario and shows the debts under it. */
export function useSavePayoffPlan(projection: Projection, strategy: Strategy) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const applyEdit = usePlanEditor();

  return (request: PayoffRequest) => {
    // A second press while the screen closes would save a second scenario.
    if (!navigation.isFocused()) return;
    const { extras } = compareRequest(projection, request)[strategy];
    if (extras.length === 0) {
      showToast({ message: t('payoffPlan.nothingToSave'), isError: true });
      return;
    }
    const method = t(`payoffPlan.methods.${strategy}`);
    const name = t('payoffPlan.scenarioName', { method, amount: request.monthlyExtra });
    const scenario = { id: createId(), name, createdAt: projection.today };
    const feedback = { message: t('payoffPlan.saved'), isUndoable: true };
    if (!applyEdit(savePayoffPlan(scenario, extras, createId), feedback)) return;
    dispatch(viewChanged({ scenarioId: scenario.id }));
    navigation.goBack();
  };
}
