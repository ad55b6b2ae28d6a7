import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DayRange } from '../domain/day';
import type { DebtEvent, Item } from '../domain/records';

export type TabRoutes = {
  Forecast: undefined;
  Calendar: undefined;
  Items: undefined;
  Budgets: undefined;
  Debts: undefined;
};

/** An editor without a record id creates a record. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  Import: undefined;
  AppLock: undefined;
  Accounts: undefined;
  AccountEditor: { accountId?: string };
  ItemEditor: { itemId?: string; copiedItemId?: string; initialFields?: Partial<Item> };
  Categories: undefined;
  BudgetEditor: { budgetId?: string };
  BudgetDetail: { budgetId: string };
  Spending: undefined;
  CategoryEntries: { categoryId?: string; range: DayRange };
  Scenarios: undefined;
  ScenarioEditor: { scenarioId: string };
  DebtEditor: { debtId?: string; isNewBalance?: boolean };
  DebtDetail: { debtId: string };
  DebtSchedule: { debtId: string };
  DebtEventEditor: {
    debtId: string;
    eventId?: string;
    scenarioId?: string;
    initialFields?: Partial<DebtEvent>;
  };
  CanIAfford: undefined;
  PayoffPlan: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types `useNavigation` through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
