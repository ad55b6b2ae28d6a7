import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanEdit } from '../../domain/plan';
import type { Posting } from '../../engine/accounts/postings';
import { useAppSelector } from '../../state/hooks';
import { selectViewedScenario } from '../../state/selectors/viewSelectors';
import { usePostingTitle } from '../shared/postings/usePostingTitle';
import { usePlanEditor } from '../shared/usePlanEditor';
import { AmountStep } from './AmountStep';
import { MenuStep } from './MenuStep';
import { MoveStep } from './MoveStep';
import type { OccurrenceStep } from './occurrenceStep';
import { SettleStep } from './SettleStep';

const FORM_STEPS = { move: MoveStep, amount: AmountStep, settle: SettleStep };

export interface OccurrenceSheetProps {
  /** A posting of an item, a transfer or a debt payment. */
  posting: Posting;
  onClose(): void;
  /** Called instead of `onClose` once the plan has changed or another screen opens. */
  onDone(): void;
}

/** Skips, moves, changes or settles one occurrence, under the scenario in view. */
export function OccurrenceSheet({ posting, onClose, onDone }: OccurrenceSheetProps) {
  const { t } = useTranslation();
  const getTitle = usePostingTitle();
  const applyEdit = usePlanEditor();
  const scenarioId = useAppSelector(selectViewedScenario)?.id;
  const [step, setStep] = useState<OccurrenceStep>('menu');
  const { source, scheduledDate, date, amount } = posting;
  const stepProps = {
    posting,
    occurrenceKey: { itemId: source.id, scheduledDate, scenarioId },
    header: { title: getTitle(posting), subtitle: t('occurrence.subtitle', { amount, date }) },
    onApply(edit: PlanEdit, message: string) {
      if (applyEdit(edit, { message, isUndoable: true })) onDone();
    },
  };

  if (step === 'menu') {
    return <MenuStep {...stepProps} onClose={onClose} onSelectStep={setStep} onNavigate={onDone} />;
  }
  const FormStep = FORM_STEPS[step];
  return <FormStep {...stepProps} onClose={() => setStep('menu')} />;
}
