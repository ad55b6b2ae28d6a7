import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { joinLabelParts } from '../../components/ui/RowContainer';
import { findById } from '../../domain/plan';
import { listUpcomingRows } from '../../engine/debtInsights/balances';
import { useAppSelector } from '../../state/hooks';
import { getLongRunProjection } from '../../state/selectors/debtSelectors';
import { selectViewedProjection } from '../../state/selectors/forecastSelectors';
import { selectViewedScenario } from '../../state/selectors/viewSelectors';
import type { ScreenProps } from '../routes';
import { ScheduleHeader, ScheduleRow } from './detail/scheduleRows';
import { MissingDebtScreen } from './MissingDebtScreen';

/** Every payment to come, for up to 50 years. */
export function DebtScheduleScreen({ route }: ScreenProps<'DebtSchedule'>) {
  const { t } = useTranslation();
  const projection = useAppSelector(selectViewedProjection);
  const scenario = useAppSelector(selectViewedScenario);
  const debt = findById(projection.plan.debts, route.params.debtId);
  if (!debt) return <MissingDebtScreen />;

  return (
    <StackScreen
      title={t('debts.schedule.title')}
      subtitle={joinLabelParts([debt.name, scenario?.name])}
    >
      <View className="border-b border-border bg-card px-4 py-2">
        <ScheduleHeader />
      </View>
      <ScreenList
        tabIndex={0}
        data={listUpcomingRows(getLongRunProjection(projection, debt))}
        initialNumToRender={20}
        keyExtractor={({ date }) => String(date)}
        renderItem={({ item }) => <ScheduleRow row={item} />}
      />
    </StackScreen>
  );
}
