import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { hideToast, showToast } from '../../components/overlays/toast';
import type { PlanEdit } from '../../domain/plan';
import { describeViolation } from '../../i18n/describeViolation';
import { editPlan } from '../../state/editPlan';
import { useAppStore } from '../../state/hooks';
import { planReplaced } from '../../state/slices/planSlice';

interface EditFeedback {
  /** The text of the toast. */
  message: string;
  isUndoable?: boolean;
}

/** Returns the function through which screens change the plan. It tells whether it applied. */
export function usePlanEditor() {
  const store = useAppStore();
  const { t } = useTranslation();

  return useCallback(
    (edit: PlanEdit, feedback?: EditFeedback): boolean => {
      const previousPlan = store.getState().plan;
      const violation = store.dispatch(editPlan(edit));
      if (violation) {
        const reason = describeViolation(t, violation);
        showToast({ message: t('common.editRefused', { reason }), isError: true });
        return false;
      }

      const editedPlan = store.getState().plan;
      function undoEdit() {
        // Restoring the snapshot after a later edit would lose that edit.
        if (store.getState().plan !== editedPlan) return;
        store.dispatch(planReplaced(previousPlan));
        showToast({ message: t('common.undone') });
      }

      const action = feedback?.isUndoable
        ? { label: t('common.undo'), onPress: undoEdit }
        : undefined;
      if (feedback) showToast({ message: feedback.message, action });
      else hideToast();
      return true;
    },
    [store, t],
  );
}
