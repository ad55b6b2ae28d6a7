import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuickAction } from '../../../components/ui/QuickAction';
import { DEBT_EVENT_STYLES } from '../../shared/debts/describeDebtEvent';
import type { DebtViewProps } from '../debtViewProps';
import { listUsualEventTypes } from '../eventTypes';

export function DebtActions({
  projection: { scenarioId },
  debtProjection: { debt },
}: DebtViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row pb-1 pt-2">
      {listUsualEventTypes(debt).map((type) => (
        <QuickAction
          key={type}
          {...DEBT_EVENT_STYLES[type]}
          label={t(`debts.events.types.${type}`)}
          onPress={() =>
            navigation.navigate('DebtEventEditor', {
              debtId: debt.id,
              scenarioId,
              initialFields: { type },
            })
          }
        />
      ))}
    </View>
  );
}
