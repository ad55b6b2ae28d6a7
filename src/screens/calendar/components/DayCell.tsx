import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getBalanceTone, getCashflowTone } from '../../../components/ui/amountTones';
import { FittedText } from '../../../components/ui/FittedText';
import { Icon } from '../../../components/ui/Icon';
import { joinLabelParts } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { getDayOfMonth, type Day } from '../../../domain/day';
import type { AlertLevel } from '../../../engine/views/balanceAlerts';
import { useFormat } from '../../../i18n/format';
import { ALERT_STYLES } from '../../shared/alertStyles';

const CELL_CLASS = 'flex-1 items-center rounded-control border py-1';
const BLANK_LINE = '\u00a0';
const MAX_TEXT_SCALE = 1.3;
const FIGURE_PROPS = { size: 12, capacity: 6, maxFontSizeMultiplier: MAX_TEXT_SCALE } as const;

const ALERT_CLASSES: Record<AlertLevel, string> = {
  pastLimit: 'border-negative bg-negative-tint',
  belowZero: 'border-negative-tint bg-negative-tint',
  atRisk: 'border-warning-tint bg-warning-tint',
};

/** A day that has no balance, or a gap outside the month if `day` is undefined. */
export function BlankCell({ day }: { day: Day | undefined }) {
  return (
    <View aria-hidden className={`${CELL_CLASS} border-transparent`}>
      {day !== undefined && (
        <Text size={14} tone="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {getDayOfMonth(day)}
        </Text>
      )}
    </View>
  );
}

interface DayCellProps {
  day: Day;
  net: number;
  balance: number;
  alertLevel: AlertLevel | undefined;
  isToday: boolean;
  onOpenDay(day: Day): void;
}

export function DayCell({ day, net, balance, alertLevel, isToday, onOpenDay }: DayCellProps) {
  const { t } = useTranslation();
  const { formatLongDay, formatRoundedMoney, formatSignedRoundedMoney } = useFormat();
  const label = joinLabelParts([
    formatLongDay(day),
    isToday ? t('common.today') : undefined,
    t('calendar.dayFigures', { net, balance }),
    alertLevel && t(`calendar.alerts.${alertLevel}`),
  ]);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onOpenDay(day)}
      className={`${CELL_CLASS} active:opacity-50 ${alertLevel ? ALERT_CLASSES[alertLevel] : 'border-card bg-card'}`}
    >
      <View
        className={`mb-0.5 flex-row items-center gap-0.5 rounded-full px-1.5 ${isToday ? 'bg-brand-fill' : ''}`}
      >
        <Text
          size={14}
          weight="medium"
          tone={isToday ? 'inverse' : 'primary'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {getDayOfMonth(day)}
        </Text>
        {alertLevel && (
          <Icon
            name={ALERT_STYLES[alertLevel].icon}
            size={12}
            tone={isToday ? 'inverse' : ALERT_STYLES[alertLevel].tone}
          />
        )}
      </View>
      <FittedText {...FIGURE_PROPS} tone={getCashflowTone(net)}>
        {net === 0 ? BLANK_LINE : formatSignedRoundedMoney(net)}
      </FittedText>
      <FittedText {...FIGURE_PROPS} weight="bold" tone={getBalanceTone(balance)}>
        {formatRoundedMoney(balance)}
      </FittedText>
    </Pressable>
  );
}
