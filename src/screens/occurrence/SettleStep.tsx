import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { listAdjustedAccounts, toggleSettled } from '../../engine/edits/settlePosting';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectPlan } from '../../state/selectors/planSelectors';
import type { OccurrenceStepProps } from './occurrenceStep';

/** Asks whether the stored balance has to change: a settlement alone assumes that it does not. */
export function SettleStep({ posting, header, onApply, onClose }: OccurrenceStepProps) {
  const { t } = useTranslation();
  const direction = posting.status === 'settled' ? 'unsettle' : 'settle';
  const newBalances = listAdjustedAccounts(useAppSelector(selectPlan), posting).map(
    ({ name, balance }) => t('occurrence.balanceBecomes', { name, balance }),
  );

  function applyChoice(adjustsBalances: boolean) {
    onApply(toggleSettled(posting, adjustsBalances, createId), t(`occurrence.${direction}.saved`));
  }

  return (
    <Sheet {...header} onClose={onClose}>
      <Text weight="bold">{t(`occurrence.${direction}.question`)}</Text>
      <ListRow
        isFlat
        icon="refresh-outline"
        title={t(`occurrence.${direction}.adjust`)}
        subtitle={newBalances.join(' ')}
        onPress={() => applyChoice(true)}
      />
      <ListRow
        isFlat
        icon="wallet-outline"
        tone="transfer"
        title={t(`occurrence.${direction}.keep`)}
        subtitle={t('occurrence.balanceStays')}
        onPress={() => applyChoice(false)}
      />
    </Sheet>
  );
}
