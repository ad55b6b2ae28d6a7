import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/components/ui/Chip';
import { PeriodStepper } from '../../src/components/ui/PeriodStepper';
import { getDayOfMonth, getMonthIndex, getMonthStart } from '../../src/domain/day';
import { buildMonthGrid } from '../../src/domain/monthGrid';
import { useFormat } from '../../src/i18n/format';
import type { DatePickerProps, DatePickerService } from '../../src/services/platformViews';
import { Text } from '../../src/components/ui/Text';

function InlineCalendar({ value, weekStart, onChange }: DatePickerProps) {
  const { formatLongMonth, formatLongDay, formatShortWeekday } = useFormat();
  const [monthIndex, setMonthIndex] = useState(getMonthIndex(value));
  return (
    <View className="pt-2">
      <PeriodStepper
        title={formatLongMonth(getMonthStart(monthIndex))}
        previous={{ label: 'Previous month', onPress: () => setMonthIndex(monthIndex - 1) }}
        next={{ label: 'Next month', onPress: () => setMonthIndex(monthIndex + 1) }}
      />
      <View className="flex-row pt-2">
        {Array.from({ length: 7 }, (_, offset) => (
          <Text key={offset} size={12} tone="secondary" className="flex-1 text-center">
            {formatShortWeekday(weekStart + offset)}
          </Text>
        ))}
      </View>
      {buildMonthGrid(monthIndex, weekStart).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((day, columnIndex) =>
            day === undefined ? (
              <View key={columnIndex} className="flex-1 px-0.5" />
            ) : (
              <Chip
                key={columnIndex}
                role="radio"
                label={String(getDayOfMonth(day))}
                accessibilityLabel={formatLongDay(day)}
                isSelected={day === value}
                isStretched
                onPress={() => onChange(day)}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

export const datePicker: DatePickerService = { presentation: 'inline', Picker: InlineCalendar };
