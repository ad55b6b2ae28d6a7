import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../state/hooks';
import { selectIsViewOutdated } from '../../state/selectors/checkInSelectors';

/** Marks the figures below it as resting on a balance that needs confirming. */
export function OutdatedMark() {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsViewOutdated)) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" size={16} tone="warning" />
      <Text size={13} weight="medium" tone="warning" className="flex-1">
        {t('checkIn.outOfDate')}
      </Text>
    </View>
  );
}
