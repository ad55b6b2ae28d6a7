import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorForm } from '../../../components/forms/useEditorForm';
import { useLiveResult } from '../../../components/forms/useLiveResult';
import { Notice } from '../../../components/ui/Notice';
import { inferIsInBalance } from '../../../domain/debts/debtBalance';
import type { Debt, DebtEvent } from '../../../domain/records';
import { measureExtraEffect, type ExtraEffect } from '../../../engine/debtInsights/extraEffect';
import { useAppSelector } from '../../../state/hooks';
import { selectPlan, selectToday } from '../../../state/selectors/planSelectors';

function describeEffect(t: TFunction, effect: ExtraEffect): string {
  const { payoffDate: date, previousPayoffDate: previousDate, interestSaved: amount } = effect;
  if (date === undefined) return t('debtEventEditor.preview.neverPaidOff');
  if (previousDate === undefined) return t('debtEventEditor.preview.paidOff', { date });
  const payoffKey = date < previousDate ? 'sooner' : 'paidOff';
  const payoff = t(`debtEventEditor.preview.${payoffKey}`, { date, previousDate });
  return amount > 0
    ? `${payoff} ${t('debtEventEditor.preview.interestSaved', { amount })}`
    : payoff;
}

/** States, while the user types, when an extra payment will be taken and what it saves. */
export function ExtraPreview({
  form,
  debt,
}: {
  form: EditorForm<DebtEvent, DebtEvent>;
  debt: Debt;
}) {
  const { t } = useTranslation();
  const plan = useAppSelector(selectPlan);
  const today = useAppSelector(selectToday);
  const event = useLiveResult(form);
  const isPending =
    event?.type === 'extra_payment' && inferIsInBalance(plan, debt, event) === false;
  const effect = useMemo(
    () => (isPending ? measureExtraEffect(plan, debt, event, today) : undefined),
    [isPending, plan, debt, event, today],
  );
  if (!isPending) return null;
  if (!effect) return <Notice tone="warning" message={t('debtEventEditor.preview.notTaken')} />;

  const titleKey = event.repeatMonthly ? 'firstTakenOn' : 'takenOn';
  return (
    <Notice
      tone="positive"
      icon="calendar-outline"
      title={t(`debtEventEditor.preview.${titleKey}`, { date: effect.takenDate })}
      message={describeEffect(t, effect)}
    />
  );
}
