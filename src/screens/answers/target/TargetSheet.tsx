import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorForm } from '../../../components/forms/useEditorForm';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { Sheet } from '../../../components/overlays/Sheet';
import { Notice } from '../../../components/ui/Notice';
import type { Money } from '../../../domain/money';
import type { Account } from '../../../domain/records';
import { validateFields } from '../../../domain/validation/validateRecord';
import { suggestSavingGoal } from '../../../engine/answers/suggestSavingGoal';
import { findTargetSaving, type SavingGoal } from '../../../engine/answers/targetSaving';
import { useAppSelector } from '../../../state/hooks';
import { selectViewedProjection } from '../../../state/selectors/forecastSelectors';
import { EstimateNote } from '../components/EstimateNote';
import { SaveAnswerButtons } from '../components/SaveAnswerButtons';
import { useAnswerSubtitle } from '../useAnswerSubtitle';
import { useSaveAnswer, type SaveDestination } from '../useSaveAnswer';
import { GoalFields } from './GoalFields';
import { TargetResult } from './TargetResult';

const GOAL_FIELDS = { deadline: { type: 'day' }, start: { type: 'day' } } as const;

export interface TargetSheetProps {
  account: Account;
  target: Money;
  onClose(): void;
}

export function TargetSheet({ account, target, onClose }: TargetSheetProps) {
  const { t } = useTranslation();
  const projection = useAppSelector(selectViewedProjection);
  const saveAnswer = useSaveAnswer();
  const [initialInput] = useState(() => suggestSavingGoal(projection, account.id));
  const form = useEditorForm<SavingGoal>({
    inputTypes: { deadline: 'day', start: 'day' },
    initialInput,
    validateResult: (result) => validateFields(GOAL_FIELDS, result),
  });
  const goal = useLiveResult(form);
  const saving = useMemo(() => goal && findTargetSaving(projection, goal), [projection, goal]);

  function savePayments(destination: SaveDestination) {
    // `saving` is throttled, so it can lag behind the fields.
    form.submitForm((submittedGoal) => {
      const current = findTargetSaving(projection, submittedGoal);
      if (current?.status !== 'needsSaving') return;
      const name = t('answers.target.itemName', { name: account.name });
      if (saveAnswer(destination, { items: [current.item], name })) onClose();
    });
  }

  return (
    <Sheet
      title={t('answers.target.title', { amount: target })}
      subtitle={useAnswerSubtitle(account.name)}
      onClose={onClose}
      footer={
        <SaveAnswerButtons
          isDisabled={saving && saving.status !== 'needsSaving'}
          onSave={savePayments}
        />
      }
    >
      {goal && saving ? (
        <TargetResult saving={saving} deadline={goal.deadline} />
      ) : (
        <Notice message={t('answers.target.incomplete')} />
      )}
      <GoalFields form={form} />
      <EstimateNote />
    </Sheet>
  );
}
