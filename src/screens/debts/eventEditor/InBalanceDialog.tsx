import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components/overlays/Dialog';
import { getCorrectedBalance } from '../../../domain/edits/saveDebtEvent';
import type { Debt, DebtEvent } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';

interface InBalanceDialogProps {
  debt: Debt;
  event: DebtEvent;
  onAnswer(isInBalance: boolean): void;
  onCancel(): void;
}

export function InBalanceDialog({ debt, event, onAnswer, onCancel }: InBalanceDialogProps) {
  const { t } = useTranslation();
  const amount = useAppSelector(({ plan }) => getCorrectedBalance(plan, debt, event));
  const noLabel =
    amount === undefined
      ? t('debtEventEditor.inBalance.noApply')
      : t('debtEventEditor.inBalance.noCorrect', { amount });
  return (
    <Dialog
      icon="help-outline"
      tone="transfer"
      title={t('debtEventEditor.inBalance.title')}
      message={t('debtEventEditor.inBalance.message', {
        amount: debt.balance,
        date: debt.balanceDate,
      })}
      actions={[
        {
          label: t('debtEventEditor.inBalance.yes'),
          variant: 'tonal',
          onPress: () => onAnswer(true),
        },
        { label: noLabel, variant: 'tonal', onPress: () => onAnswer(false) },
      ]}
      onCancel={onCancel}
    />
  );
}
