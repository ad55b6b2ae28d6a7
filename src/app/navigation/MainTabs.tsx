import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomClearanceContext } from '../../components/layout/screenContent';
import { BudgetsScreen } from '../../screens/budgets/BudgetsScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { DebtsScreen } from '../../screens/debts/DebtsScreen';
import { ForecastScreen } from '../../screens/forecast/ForecastScreen';
import { ItemsScreen } from '../../screens/items/ItemsScreen';
import type { TabRoutes } from '../../screens/routes';
import { ADD_BUTTON_SIZE, AddButton } from './AddButton';
import { renderScreenLayout } from './screenLayout';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

const ADD_BUTTON_GAP = 12;

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function MainTabs() {
  const addButtonBottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + ADD_BUTTON_GAP;
  return (
    <BottomClearanceContext value={addButtonBottom + ADD_BUTTON_SIZE}>
      <Tab.Navigator
        screenLayout={renderScreenLayout}
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Forecast" component={ForecastScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Items" component={ItemsScreen} />
        <Tab.Screen name="Budgets" component={BudgetsScreen} />
        <Tab.Screen name="Debts" component={DebtsScreen} />
      </Tab.Navigator>
      <AddButton bottom={addButtonBottom} />
    </BottomClearanceContext>
  );
}
