import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import type { Money } from '../../../domain/money';
import type { LargestExtra } from '../../../engine/payoffPlan/largestExtra';
import { useAppSelector } from '../../../state/hooks';
import { selectOutdatedPayer } from '../../../state/selectors/debtSelectors';
import type { PayoffForm } from './usePayoffForm';

interface LargestExtraNoticeProps {
  form: PayoffForm;
  largest: LargestExtra;
  monthlyExtra: Money;
  debtIds: readonly string[];
}

export function LargestExtraNotice({
  form,
  largest,
  monthlyExtra,
  debtIds,
}: LargestExtraNoticeProps) {
  const { t } = useTranslation();
  const outdatedPayer = useAppSelector((state) => selectOutdatedPayer(state, debtIds));
  if (outdatedPayer) {
    return (
      <Notice
        tone="warning"
        message={t('payoffPlan.largest.outdated', { name: outdatedPayer.name })}
      />
    );
  }
  if (largest.status === 'noAccount') {
    return <Notice message={t('payoffPlan.largest.noAccount', { name: largest.debt.name })} />;
  }

  const noSurplusProps = { tone: 'warning', title: t('payoffPlan.largest.noRoomTitle') } as const;
  if (largest.status === 'short') {
    const { account, date, recoveryDate } = largest.shortfall;
    return (
      <Notice
        {...noSurplusProps}
        message={t('payoffPlan.largest.short', { name: account.name, date })}
      >
        {recoveryDate !== undefined && (
          <Button
            variant="secondary"
            label={t('payoffPlan.largest.startLater', { date: recoveryDate })}
            onPress={() => form.setInput('start', recoveryDate)}
          />
        )}
      </Notice>
    );
  }

  const { status, amount } = largest;
  if (amount === 0) {
    return status === 'limited' ? (
      <Notice {...noSurplusProps} message={t('payoffPlan.largest.noRoom')} />
    ) : null;
  }
  const isExceeded = status === 'limited' && monthlyExtra > amount;
  return (
    <Notice
      tone={isExceeded ? 'warning' : 'positive'}
      title={t(`payoffPlan.largest.${isExceeded ? 'exceededTitle' : 'limitedTitle'}`, { amount })}
      message={t(`payoffPlan.largest.${status}`)}
    >
      {monthlyExtra !== amount && (
        <Button
          variant="secondary"
          label={t('payoffPlan.largest.use', { amount })}
          onPress={() => form.setInput('monthlyExtra', amount)}
        />
      )}
    </Notice>
  );
}
