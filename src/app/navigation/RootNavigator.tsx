import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountEditorScreen } from '../../screens/accounts/AccountEditorScreen';
import { AccountsScreen } from '../../screens/accounts/AccountsScreen';
import { CanIAffordScreen } from '../../screens/answers/canIAfford/CanIAffordScreen';
import { BudgetDetailScreen } from '../../screens/budgets/BudgetDetailScreen';
import { BudgetEditorScreen } from '../../screens/budgets/BudgetEditorScreen';
import { CategoriesScreen } from '../../screens/categories/CategoriesScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { ItemEditorScreen } from '../../screens/items/ItemEditorScreen';
import { AppLockScreen } from '../../screens/lock/AppLockScreen';
import { DebtDetailScreen } from '../../screens/debts/DebtDetailScreen';
import { DebtEditorScreen } from '../../screens/debts/DebtEditorScreen';
import { DebtEventEditorScreen } from '../../screens/debts/DebtEventEditorScreen';
import { DebtScheduleScreen } from '../../screens/debts/DebtScheduleScreen';
import { PayoffPlanScreen } from '../../screens/debts/PayoffPlanScreen';
import type { StackRoutes } from '../../screens/routes';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { CategoryEntriesScreen } from '../../screens/spending/CategoryEntriesScreen';
import { SpendingScreen } from '../../screens/spending/SpendingScreen';
import { ScenarioEditorScreen } from '../../screens/scenarios/ScenarioEditorScreen';
import { ScenariosScreen } from '../../screens/scenarios/ScenariosScreen';
import { MainTabs } from './MainTabs';
import { renderScreenLayout } from './screenLayout';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

const IMPORT_STATE = { routes: [{ name: 'Tabs' }, { name: 'Import' }] };

export function RootNavigator({ startsOnImport }: { startsOnImport: boolean }) {
  return (
    <NavigationContainer
      initialState={startsOnImport ? IMPORT_STATE : undefined}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="CanIAfford" component={CanIAffordScreen} />
        <Stack.Screen name="AppLock" component={AppLockScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Accounts" component={AccountsScreen} />
        <Stack.Screen name="AccountEditor" component={AccountEditorScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="Scenarios" component={ScenariosScreen} />
        <Stack.Screen name="ScenarioEditor" component={ScenarioEditorScreen} />
        <Stack.Screen name="BudgetDetail" component={BudgetDetailScreen} />
        <Stack.Screen name="BudgetEditor" component={BudgetEditorScreen} />
        <Stack.Screen name="Spending" component={SpendingScreen} />
        <Stack.Screen name="CategoryEntries" component={CategoryEntriesScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="DebtDetail" component={DebtDetailScreen} />
        <Stack.Screen name="DebtEditor" component={DebtEditorScreen} />
        <Stack.Screen name="DebtEventEditor" component={DebtEventEditorScreen} />
        <Stack.Screen name="DebtSchedule" component={DebtScheduleScreen} />
        <Stack.Screen name="PayoffPlan" component={PayoffPlanScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
