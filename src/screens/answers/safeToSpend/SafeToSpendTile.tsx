import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../../components/ui/FigureTile';
import type { SafeToSpend } from '../../../engine/answers/safeToSpend';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { useStaleAccount } from '../useStaleAccount';
import { describeSafeToSpend } from './describeSafeToSpend';
import { SafeToSpendSheet } from './SafeToSpendSheet';

export function SafeToSpendTile({ answer }: { answer: SafeToSpend }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { title, tone, captions } = describeSafeToSpend(t, answer, useAppSelector(selectToday));
  const stale = useStaleAccount(answer.accounts.map(({ account }) => account.id));
  const staleCaptions = stale ? [t('answers.safe.staleCaption', { date: stale.balanceDate })] : [];
  return (
    <>
      <FigureTile
        icon="wallet-outline"
        tone={stale ? 'warning' : tone}
        label={title}
        value={formatMoney(answer.amount)}
        captions={[...captions, ...staleCaptions]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SafeToSpendSheet answer={answer} onClose={() => setIsOpen(false)} />}
    </>
  );
}
