import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/overlays/Sheet';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { overrideOccurrence } from '../../domain/edits/overrideOccurrence';
import { createId } from '../../state/createId';
import { useAppSelector } from '../../state/hooks';
import { selectViewedScenario } from '../../state/selectors/viewSelectors';
import type { OccurrenceStep, OccurrenceStepProps } from './occurrenceStep';

interface MenuStepProps extends OccurrenceStepProps {
  onSelectStep(step: OccurrenceStep): void;
  onNavigate(): void;
}

export function MenuStep(props: MenuStepProps) {
  const { posting, occurrenceKey, header, onApply, onClose, onSelectStep, onNavigate } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scenario = useAppSelector(selectViewedScenario);
  const { source, date } = posting;
  const isDebtPayment = posting.kind === 'debtPayment';
  const isSettled = posting.status === 'settled';
  const canOverride = !isDebtPayment && !isSettled;
  const isHypothetical = 'scenarioId' in source && source.scenarioId !== undefined;
  const settleKey = posting.amount > 0 ? 'occurrence.markReceived' : 'occurrence.markPaid';

  function skipOccurrence() {
    onApply(overrideOccurrence(occurrenceKey, 'skip', createId), t('occurrence.skipped', { date }));
  }

  function openSource() {
    onNavigate();
    if (isDebtPayment) navigation.navigate('DebtDetail', { debtId: source.id });
    else navigation.navigate('ItemEditor', { itemId: source.id });
  }

  return (
    <Sheet {...header} onClose={onClose}>
      {scenario && canOverride && (
        <Notice tone="scenario" message={t('occurrence.scenarioNote', { name: scenario.name })} />
      )}
      <View>
        {(isSettled || !isHypothetical) && (
          <ListRow
            isFlat
            icon={isSettled ? 'arrow-undo-outline' : 'checkmark-outline'}
            title={t(isSettled ? 'occurrence.markPending' : settleKey)}
            onPress={() => onSelectStep('settle')}
          />
        )}
        {canOverride && (
          <>
            <ListRow
              isFlat
              icon="calendar-outline"
              tone="transfer"
              title={t('occurrence.move')}
              onPress={() => onSelectStep('move')}
            />
            <ListRow
              isFlat
              icon="cash-outline"
              tone="scenario"
              title={t('occurrence.changeAmount')}
              onPress={() => onSelectStep('amount')}
            />
            <ListRow
              isFlat
              icon="play-skip-forward-outline"
              tone="warning"
              title={t('occurrence.skip')}
              onPress={skipOccurrence}
            />
          </>
        )}
        <ListRow
          isFlat
          icon="create-outline"
          tone="neutral"
          title={t(isDebtPayment ? 'occurrence.openDebt' : 'occurrence.editItem')}
          onPress={openSource}
        />
      </View>
    </Sheet>
  );
}
