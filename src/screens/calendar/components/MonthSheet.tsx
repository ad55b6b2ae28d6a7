import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../../components/overlays/Sheet';
import { Button } from '../../../components/ui/Button';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { getDayParts, getMonthStart } from '../../../domain/day';
import { useFormat } from '../../../i18n/format';
import type { MonthSelection } from '../useViewedMonth';

function getJanuaryIndex(monthIndex: number): number {
  return monthIndex - getDayParts(getMonthStart(monthIndex)).month + 1;
}

/** Lists the years of a range of months. The value of each is the month index of its January. */
function listYearOptions(minMonthIndex: number, maxMonthIndex: number) {
  const options = [];
  for (let value = getJanuaryIndex(minMonthIndex); value <= maxMonthIndex; value += 12) {
    options.push({ value, label: String(getDayParts(getMonthStart(value)).year) });
  }
  return options;
}

export function MonthSheet(props: MonthSelection & { onClose(): void }) {
  const { monthIndex, minMonthIndex, maxMonthIndex, selectMonth, onClose } = props;
  const { t } = useTranslation();
  const { formatMonthName, formatLongMonth } = useFormat();
  const [januaryIndex, setJanuaryIndex] = useState(getJanuaryIndex(monthIndex));
  return (
    <Sheet title={t('calendar.chooseMonth')} onClose={onClose}>
      <ChipGroup
        isStretched
        label={t('calendar.year')}
        options={listYearOptions(minMonthIndex, maxMonthIndex)}
        value={januaryIndex}
        onChange={setJanuaryIndex}
      />
      <View className="flex-row flex-wrap gap-2">
        {Array.from({ length: 12 }, (_, offset) => januaryIndex + offset).map((index, offset) => (
          <Button
            key={offset}
            variant={index === monthIndex ? 'primary' : 'secondary'}
            label={formatMonthName(getMonthStart(index))}
            accessibilityLabel={formatLongMonth(getMonthStart(index))}
            isDisabled={index < minMonthIndex || index > maxMonthIndex}
            className="w-1/4 grow"
            onPress={() => {
              selectMonth(index);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
