import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../../components/ui/FigureTile';
import type { SafeToSpend } from '../../../engine/answers/safeToSpend';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { CheckInSheet } from '../../checkIn/CheckInSheet';
import { useOutdatedAccount } from '../useOutdatedAccount';
import { describeSafeToSpend } from './describeSafeToSpend';
import { SafeToSpendSheet } from './SafeToSpendSheet';

export function SafeToSpendTile({ answer }: { answer: SafeToSpend }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { title, tone, captions } = describeSafeToSpend(t, answer, useAppSelector(selectToday));
  const outdatedAccount = useOutdatedAccount(answer.accounts.map(({ account }) => account.id));
  const figure = outdatedAccount
    ? {
        tone: 'warning' as const,
        value: t('answers.safe.unknown'),
        captions: [t('answers.safe.confirmFirst')],
      }
    : { tone, value: formatMoney(answer.amount), captions };
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <FigureTile icon="wallet-outline" label={title} {...figure} onPress={() => setIsOpen(true)} />
      {isOpen && outdatedAccount && (
        <CheckInSheet accountId={outdatedAccount.id} onClose={closeSheet} />
      )}
      {isOpen && !outdatedAccount && <SafeToSpendSheet answer={answer} onClose={closeSheet} />}
    </>
  );
}
