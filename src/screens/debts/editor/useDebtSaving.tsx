import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { listBalanceQuestions, type BalanceQuestion } from '../../../domain/debts/debtBalance';
import { findById } from '../../../domain/plan';
import type { Account, Debt } from '../../../domain/records';
import { isSameBalance } from '../../../domain/settlements';
import { rebaseChangedTerms } from '../../../engine/debtInsights/termsChange';
import { findUnconfirmedPayer, saveEditedDebt } from '../../../engine/edits/saveEditedDebt';
import { createId } from '../../../state/createId';
import { useAppStore } from '../../../state/hooks';
import { usePlanEditor } from '../../shared/usePlanEditor';
import { BalanceQuestionsSheet } from './BalanceQuestionsSheet';
import { PayerCheckIn } from './PayerCheckIn';

type SaveStep =
  | { kind: 'payer'; debt: Debt; payer: Account }
  | { kind: 'termsStart'; debt: Debt; rebased: Debt }
  | { kind: 'balance'; debt: Debt; questions: BalanceQuestion[] };

/** Saves a debt after the questions that the edit raises. The caller renders `prompt`. */
export function useDebtSaving(onSaved: () => void) {
  const { t } = useTranslation();
  const store = useAppStore();
  const applyEdit = usePlanEditor();
  const [initialDebts] = useState(() => store.getState().plan.debts);
  const [step, setStep] = useState<SaveStep>();
  const closePrompt = () => setStep(undefined);

  function commitDebt(debt: Debt, includedIds: readonly string[]) {
    closePrompt();
    const edit = saveEditedDebt(debt, includedIds, store.getState().today, createId);
    if (applyEdit(edit, { message: t('debtEditor.saved'), isUndoable: true })) onSaved();
  }

  function confirmBalance(debt: Debt) {
    const questions = listBalanceQuestions(store.getState().plan, debt);
    if (questions.length > 0) setStep({ kind: 'balance', debt, questions });
    else commitDebt(debt, []);
  }

  function confirmTerms(debt: Debt) {
    const { plan, today } = store.getState();
    const rebased = rebaseChangedTerms(plan, debt, today);
    if (rebased) setStep({ kind: 'termsStart', debt, rebased });
    else confirmBalance(debt);
  }

  function findPayerToConfirm(debt: Debt) {
    const { plan, today } = store.getState();
    return findUnconfirmedPayer(plan, rebaseChangedTerms(plan, debt, today) ?? debt, today);
  }

  /** A check-in can restate the stored debt, which a balance that was not edited must follow. */
  function refreshBalance(debt: Debt): Debt {
    if (!isSameBalance(findById(initialDebts, debt.id), debt)) return debt;
    const { balance, balanceDate } = findById(store.getState().plan.debts, debt.id) ?? debt;
    return { ...debt, balance, balanceDate };
  }

  function resumeSaving(debt: Debt) {
    if (findPayerToConfirm(debt)) closePrompt();
    else confirmTerms(debt);
  }

  function startSaving(formResult: Debt) {
    const debt = refreshBalance(formResult);
    const payer = findPayerToConfirm(debt);
    if (payer) setStep({ kind: 'payer', debt, payer });
    else confirmTerms(debt);
  }

  function renderPrompt(current: SaveStep): ReactNode {
    if (current.kind === 'payer') {
      const handleClose = () => resumeSaving(refreshBalance(current.debt));
      return <PayerCheckIn account={current.payer} onClose={handleClose} />;
    }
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
