import { useTranslation } from 'react-i18next';
import { getBalanceTone } from '../../../components/ui/amountTones';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { ValueRow } from '../../../components/ui/ValueRow';
import type { SafeToSpend } from '../../../engine/answers/safeToSpend';
import { getFloor, getLimitFloor } from '../../../engine/answers/scope';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectSafeToSpend } from '../../../state/selectors/answerSelectors';

function BasisRow({ basis }: { basis: 'worst' | 'overdraft' }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const answer = useAppSelector((state) => selectSafeToSpend(state, basis));
  return (
    answer && <ValueRow title={t(`answers.safe.${basis}`)} value={formatMoney(answer.amount)} />
  );
}

export function SafeToSpendDetails({ accounts }: Pick<SafeToSpend, 'accounts'>) {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormat();
  const onlyAccount = accounts.length === 1 ? accounts[0] : undefined;
  const hasOverdraft = accounts.some(({ account }) => getLimitFloor(account) < getFloor(account));
  return (
    <>
      <BasisRow basis="worst" />
      {hasOverdraft && <BasisRow basis="overdraft" />}
      {onlyAccount ? (
        <ValueRow
          title={t('answers.safe.limitingDay')}
          value={formatDay(onlyAccount.limitingDate)}
        />
      ) : (
        <>
          <SectionHeader title={t('answers.safe.byAccount')} />
          {accounts.map(({ account, surplus, limitingDate }) => (
            <ValueRow
              key={account.id}
              title={account.name}
              subtitle={t('answers.safe.limitedBy', { date: limitingDate })}
              value={formatMoney(surplus)}
              valueTone={getBalanceTone(surplus)}
            />
          ))}
        </>
      )}
    </>
  );
}
