import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/forms/DateField';
import { FieldFrame } from '../../../components/forms/FieldFrame';
import { FoldingCard } from '../../../components/forms/FoldingCard';
import { useField, useInputValue } from '../../../components/forms/useField';
import { CheckRow } from '../../../components/ui/CheckRow';
import { addDays, type Day } from '../../../domain/day';
import { getAmountOwed } from '../../../engine/debtInsights/balances';
import type { DebtProjection } from '../../../engine/debts/projectDebt';
import { useFormat } from '../../../i18n/format';
import { describeDebtType } from '../describeDebtType';
import { toggleId } from '../../../components/forms/toggleId';
import type { PayoffForm } from './usePayoffForm';

interface PlanOptionsCardProps {
  form: PayoffForm;
  candidates: readonly DebtProjection[];
  today: Day;
}

export function PlanOptionsCard({ form, candidates, today }: PlanOptionsCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const field = useField(form, 'debtIds');
  const debtIds = useInputValue(form, 'debtIds') ?? [];
  const date = useInputValue(form, 'start');
  const counts = { selected: debtIds.length, total: candidates.length };
  const summary =
    date !== undefined && date > addDays(today, 1)
      ? t('payoffPlan.optionsSummaryFrom', { ...counts, date })
      : t('payoffPlan.optionsSummary', counts);
  return (
    <FoldingCard
      form={form}
      fields={['debtIds', 'start']}
      title={t('payoffPlan.options')}
      summary={summary}
    >
      <FieldFrame
        label={t('payoffPlan.debts')}
        error={debtIds.length === 0 ? t('payoffPlan.noDebts') : undefined}
      >
        {candidates.map((candidate) => (
          <CheckRow
            key={candidate.debt.id}
            title={candidate.debt.name}
            subtitle={describeDebtType(t, candidate.debt)}
            value={formatMoney(getAmountOwed(candidate, today))}
            isChecked={debtIds.includes(candidate.debt.id)}
            onPress={() => field.onChange(toggleId(debtIds, candidate.debt.id))}
          />
        ))}
      </FieldFrame>
      <DateField
        form={form}
        name="start"
        label={t('payoffPlan.start')}
        hint={t('payoffPlan.startHint')}
      />
    </FoldingCard>
  );
}
