import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { addDays, type Day, type DayRange } from '../../../domain/day';
import { useAppSelector } from '../../../state/hooks';
import { selectViewedScenario } from '../../../state/selectors/viewSelectors';

interface DayActionsProps {
  day: Day;
  /** The days that can be stepped to. */
  range: DayRange;
  onChangeDay(day: Day): void;
  onNavigate(): void;
}

export function DayActions({ day, range, onChangeDay, onNavigate }: DayActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scenario = useAppSelector(selectViewedScenario);

  function addItem() {
    onNavigate();
    navigation.navigate('ItemEditor', {
      initialFields: { kind: 'oneoff', start: day },
    });
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        tone="positive"
        label={t('dayDetail.previousDay')}
        isDisabled={day <= range.first}
        onPress={() => onChangeDay(addDays(day, -1))}
      />
      <Button
        variant="tonal"
        icon="add"
        label={t(scenario ? 'dayDetail.addScenarioItem' : 'dayDetail.addItem')}
        onPress={addItem}
        className="flex-1"
      />
      <IconButton
        icon="chevron-forward"
        tone="positive"
        label={t('dayDetail.nextDay')}
        isDisabled={day >= range.last}
        onPress={() => onChangeDay(addDays(day, 1))}
      />
    </View>
  );
}
