import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { ALERT_LEVELS, type AlertLevel } from '../../../engine/views/balanceAlerts';
import { ALERT_STYLES } from '../../shared/alertStyles';

/** Explains a cell's figures, and the marks of those `alertLevels` that the month has. */
export function CalendarKey({ alertLevels }: { alertLevels: (AlertLevel | undefined)[] }) {
  const { t } = useTranslation();
  return (
    <View className="mx-3 mt-1 gap-1 border-t border-border py-2">
      {ALERT_LEVELS.filter((level) => alertLevels.includes(level)).map((level) => (
        <View key={level} className="flex-row items-center gap-1.5">
          <Icon name={ALERT_STYLES[level].icon} tone={ALERT_STYLES[level].tone} size={14} />
          <Text size={12} weight="medium" tone={ALERT_STYLES[level].tone} className="flex-1">
            {t(`calendar.alerts.${level}`)}
          </Text>
        </View>
      ))}
      <Text size={12} tone="secondary">
        {t('calendar.key')}
      </Text>
    </View>
  );
}
