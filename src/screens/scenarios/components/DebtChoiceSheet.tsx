import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlays/Sheet';
import { ValueRow } from '../../../components/ui/ValueRow';
import { useAppSelector } from '../../../state/hooks';

/** Asks which debt a scenario's new purchase, fee, extra payment or limit belongs to. */
export function DebtChoiceSheet({ scenarioId, onClose }: { scenarioId: string; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const debts = useAppSelector((state) => state.plan.debts);

  function openEventEditor(debtId: string) {
    onClose();
    navigation.navigate('DebtEventEditor', { debtId, scenarioId });
  }

  return (
    <Sheet
      title={t('scenarios.overrides.chooseDebt')}
      subtitle={t('scenarios.overrides.chooseDebtHint')}
      onClose={onClose}
    >
      {debts.map(({ id, name }) => (
        <ValueRow key={id} icon="card-outline" title={name} onPress={() => openEventEditor(id)} />
      ))}
    </Sheet>
  );
}
