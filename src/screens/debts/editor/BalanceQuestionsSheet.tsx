import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { CheckRow } from '../../../components/ui/CheckRow';
import { Text } from '../../../components/ui/Text';
import type { BalanceQuestion } from '../../../domain/debts/debtBalance';
import { findById } from '../../../domain/plan';
import type { Debt } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import { describeDebtEvent } from '../../shared/debts/describeDebtEvent';
import { toggleId } from '../../../components/forms/toggleId';

interface BalanceQuestionsSheetProps {
  debt: Debt;
  questions: readonly BalanceQuestion[];
  onConfirm(includedIds: readonly string[]): void;
  onClose(): void;
}

export function BalanceQuestionsSheet({
  debt,
  questions,
  onConfirm,
  onClose,
}: BalanceQuestionsSheetProps) {
  const { t } = useTranslation();
  const scenarios = useAppSelector((state) => state.plan.scenarios);
  const [includedIds, setIncludedIds] = useState(() =>
    questions.filter((question) => question.isIncludedByDefault).map(({ sourceId }) => sourceId),
  );

  function describeQuestion({ event, date }: BalanceQuestion) {
    if (!event) {
      return {
        title: t('debtEditor.questions.payment', { date }),
        subtitle: t('debtEditor.questions.paymentHint'),
      };
    }
    const scenario = findById(scenarios, event.scenarioId);
    return {
      title: describeDebtEvent(t, event, debt),
      subtitle: scenario ? t('debts.events.onlyIn', { name: scenario.name }) : event.note,
    };
  }

  return (
    <Sheet
      title={t('debtEditor.questions.title')}
      subtitle={t('debts.terms.amountOnDate', { amount: debt.balance, date: debt.balanceDate })}
      footer={<Button label={t('common.save')} onPress={() => onConfirm(includedIds)} />}
      onClose={onClose}
    >
      <Text size={14} tone="secondary">
        {t('debtEditor.questions.message')}
      </Text>
      {questions.map((question) => (
        <CheckRow
          key={question.sourceId}
          {...describeQuestion(question)}
          isChecked={includedIds.includes(question.sourceId)}
          onPress={() => setIncludedIds(toggleId(includedIds, question.sourceId))}
        />
      ))}
    </Sheet>
  );
}
