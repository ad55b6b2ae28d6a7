import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/ui/Text';
import type { DayRange } from '../../domain/day';
import { useFormat } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import { selectToday } from '../../state/selectors/planSelectors';
import { selectSpending } from '../../state/selectors/spendingSelectors';
import type { ScreenProps } from '../routes';
import { CustomRangeSheet } from './components/CustomRangeSheet';
import { LegendRow } from './components/LegendRow';
import { NoSpending } from './components/NoSpending';
import { RangeSelector } from './components/RangeSelector';
import { SpendingDonut } from './components/SpendingDonut';
import { getCalendarRange } from './spendingRange';

export function SpendingScreen({ navigation }: ScreenProps<'Spending'>) {
  const { t } = useTranslation();
  const { weekStart } = useFormat();
  const today = useAppSelector(selectToday);
  const [range, setRange] = useState(() => getCalendarRange('month', today, weekStart));
  const [isCustomising, setIsCustomising] = useState(false);
  const spending = useAppSelector((state) => selectSpending(state, range));

  function applyCustomRange(customRange: DayRange) {
    setRange({ ...customRange, unit: 'custom' });
    setIsCustomising(false);
  }

  function openEntries(categoryId: string | undefined) {
    navigation.navigate('CategoryEntries', { categoryId, range });
  }

  return (
    <StackScreen
      title={t('spending.title')}
      action={{
        icon: 'pricetags-outline',
        label: t('categories.title'),
        onPress: () => navigation.navigate('Categories'),
      }}
    >
      <ScreenList
        data={spending.categories}
        renderItem={({ item }) => (
          <LegendRow category={item} onPress={() => openEntries(item.categoryId)} />
        )}
        ListHeaderComponent={
          <View className="gap-2">
            <RangeSelector
              range={range}
              onChange={setRange}
              onCustomise={() => setIsCustomising(true)}
            />
            {spending.categories.length > 0 && <SpendingDonut {...spending} />}
          </View>
        }
        ListEmptyComponent={<NoSpending total={spending.total} />}
        ListFooterComponent={
          <Text size={13} tone="secondary" className="mt-2 px-2 text-center">
            {t('spending.scope')}
          </Text>
        }
      />
      {isCustomising && (
        <CustomRangeSheet
          initialRange={range}
          onApply={applyCustomRange}
          onClose={() => setIsCustomising(false)}
        />
      )}
    </StackScreen>
  );
}
