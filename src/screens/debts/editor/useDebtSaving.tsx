import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { listBalanceQuestions, type BalanceQuestion } from '../../../domain/debtBalance';
import { saveDebt } from '../../../domain/edits/saveDebt';
import type { Debt } from '../../../domain/records';
import { rebaseChangedTerms } from '../../../engine/debtInsights/termsChange';
import { createId } from '../../../state/createId';
import { useAppStore } from '../../../state/hooks';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { BalanceQuestionsSheet } from './BalanceQuestionsSheet';

type SaveStep =
  | { kind: 'termsStart'; debt: Debt; rebased: Debt }
  | { kind: 'balance'; debt: Debt; questions: BalanceQuestion[] };

/** Saves a debt after the questions that the edit raises. The caller renders `prompt`. */
export function useDebtSaving(onSaved: () => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const applyEdit = usePlanEditor();
  const [step, setStep] = useState<SaveStep>();
  const closePrompt = () => setStep(undefined);

  function commitDebt(debt: Debt, includedIds: readonly string[]) {
    closePrompt();
    const edit = saveDebt(debt, includedIds, { today: store.getState().today, createId });
    if (applyEdit(edit, { message: t('debtEditor.saved'), isUndoable: true })) onSaved();
  }

  function confirmBalance(debt: Debt) {
    const questions = listBalanceQuestions(store.getState().plan, debt);
    if (questions.length > 0) setStep({ kind: 'balance', debt, questions });
    else commitDebt(debt, []);
  }

  function startSaving(debt: Debt) {
    const { plan, today } = store.getState();
    const rebased = rebaseChangedTerms(plan, debt, today);
    if (rebased) setStep({ kind: 'termsStart', debt, rebased });
    else confirmBalance(debt);
  }

  function renderPrompt(current: SaveStep): ReactNode {
    if (current.kind === 'balance') {
      return (
        <BalanceQuestionsSheet
          debt={current.debt}
          questions={current.questions}
          onConfirm={(includedIds) => commitDebt(current.debt, includedIds)}
          onClose={closePrompt}
        />
      );
    }
    const { debt, rebased } = current;
    const date = debt.balanceDate;
    return (
      <Dialog
        icon="calendar-outline"
        title={t('debtEditor.termsStart.title')}
        message={t('debtEditor.termsStart.message', { amount: rebased.balance, date })}
        actions={[
          { label: t('debtEditor.termsStart.today'), onPress: () => confirmBalance(rebased) },
          {
            label: t('debtEditor.termsStart.balanceDate', { date }),
            variant: 'tonal',
            onPress: () => confirmBalance(debt),
          },
        ]}
        onCancel={closePrompt}
      />
    );
  }

  return { startSaving, prompt: step && renderPrompt(step) };
}
