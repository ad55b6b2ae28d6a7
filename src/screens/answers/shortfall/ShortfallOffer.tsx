import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Breach } from '../../../engine/views/balanceAlerts';
import { useAppSelector } from '../../../state/hooks';
import { selectShortfallFix } from '../../../state/selectors/answerSelectors';
import { TileOffer } from '../components/TileOffer';
import { ReductionSheet } from './ReductionSheet';
import { TransferSheet } from './TransferSheet';

export function ShortfallOffer({ accountId, breach }: { accountId: string; breach: Breach }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const fix = useAppSelector((state) => selectShortfallFix(state, accountId, breach));
  if (!fix) return null;

  const { amount, range } = fix;
  const closeSheet = () => setIsOpen(false);
  const label =
    fix.kind === 'transfer'
      ? t('answers.shortfall.transferOffer', {
          amount,
          name: fix.sources[0]!.account.name,
          date: range.first,
        })
      : t('answers.shortfall.reductionOffer', { amount });
  return (
    <>
      <TileOffer label={label} onPress={() => setIsOpen(true)} />
      {isOpen && fix.kind === 'transfer' && <TransferSheet fix={fix} onClose={closeSheet} />}
      {isOpen && fix.kind === 'reduction' && <ReductionSheet fix={fix} onClose={closeSheet} />}
    </>
  );
}
