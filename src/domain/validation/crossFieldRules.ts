import type { CollectionName, RecordTypes } from '../plan';
import type { Budget, Debt, DebtEvent, Item, ItemChange } from '../records';
import type { Violation, ViolationReason } from './violation';

type RuleResult = Violation | undefined;

function rejectIf(isViolated: boolean, field: string, reason: ViolationReason): RuleResult {
  return isViolated ? { field, reason } : undefined;
}

function isSet(value: unknown): boolean {
  return value !== undefined && value !== false;
}

/** Rejects `field` if it is set although the value of `otherField` does not allow it. */
function allowOnlyIf<T>(
  isAllowed: boolean,
  record: T,
  field: keyof T & string,
  otherField: keyof T & string,
): RuleResult {
  if (isAllowed || !isSet(record[field])) return undefined;
  return { field, reason: 'conflictingField', params: { otherField } };
}

/** Rejects `field` if it is absent although the value of `otherField` requires it. */
function requireIf<T>(
  isRequired: boolean,
  record: T,
  field: keyof T & string,
  otherField: keyof T & string,
): RuleResult {
  if (!isRequired || isSet(record[field])) return undefined;
  return { field, reason: 'missingPartner', params: { otherField } };
}

function requireTogether<T>(record: T, first: keyof T & string, second: keyof T & string) {
  return (
    requireIf(isSet(record[first]), record, second, first) ??
    requireIf(isSet(record[second]), record, first, second)
  );
}

function checkDateOrder(start: number, end: number | undefined, endField: string): RuleResult {
  return rejectIf(end !== undefined && end < start, endField, 'endBeforeStart');
}

function checkAmountRange(expected: number, { low, high }: Item | Budget): RuleResult[] {
  return [
    rejectIf(low !== undefined && low > expected, 'low', 'lowAboveExpected'),
    rejectIf(high !== undefined && high < expected, 'high', 'highBelowExpected'),
  ];
}

function checkSchedule(item: Item): RuleResult[] {
  const hasMonthAnchor = item.scheduleUnit === 'month' || item.scheduleUnit === 'year';
  return [
    requireIf(item.kind === 'recurring', item, 'scheduleUnit', 'kind'),
    allowOnlyIf(item.kind !== 'oneoff', item, 'scheduleUnit', 'kind'),
    requireIf(isSet(item.scheduleEvery), item, 'scheduleUnit', 'scheduleEvery'),
    allowOnlyIf(hasMonthAnchor, item, 'scheduleDayOfMonth', 'scheduleUnit'),
    allowOnlyIf(hasMonthAnchor, item, 'scheduleNth', 'scheduleUnit'),
    allowOnlyIf(!isSet(item.scheduleDayOfMonth), item, 'scheduleNth', 'scheduleDayOfMonth'),
    requireTogether(item, 'scheduleNth', 'scheduleWeekday'),
    allowOnlyIf(item.scheduleUnit === 'month', item, 'scheduleSecondDay', 'scheduleUnit'),
    allowOnlyIf((item.scheduleEvery ?? 1) === 1, item, 'scheduleSecondDay', 'scheduleEvery'),
    item.scheduleNth === 0
      ? { field: 'scheduleNth', reason: 'unknownValue', params: { allowed: '1, 2, 3, 4, -1' } }
      : undefined,
  ];
}

function checkItem(item: Item): RuleResult[] {
  const isTransfer = item.kind === 'transfer';
  return [
    ...checkAmountRange(item.expected, item),
    checkDateOrder(item.start, item.end, 'end'),
    requireIf(isTransfer, item, 'toAccountId', 'kind'),
    allowOnlyIf(isTransfer, item, 'toAccountId', 'kind'),
    rejectIf(isTransfer && item.toAccountId === item.accountId, 'toAccountId', 'transferToSelf'),
    ...checkSchedule(item),
    requireTogether(item, 'risePercent', 'riseFrom'),
  ];
}

function checkItemChange(change: ItemChange): RuleResult[] {
  return [
    checkDateOrder(change.from, change.until, 'until'),
    requireIf(change.type === 'amount', change, 'amount', 'type'),
    allowOnlyIf(change.type === 'amount', change, 'amount', 'type'),
  ];
}

function checkDebt(debt: Debt): RuleResult[] {
  const isFixed = isSet(debt.minFixed);
  return [
    rejectIf(!isFixed && !isSet(debt.minPercent) && !isSet(debt.minFloor), 'minFixed', 'required'),
    allowOnlyIf(!isFixed, debt, 'minPercent', 'minFixed'),
    allowOnlyIf(!isFixed, debt, 'minFloor', 'minFixed'),
    allowOnlyIf(!isFixed, debt, 'minPlusInterest', 'minFixed'),
    isFixed ? undefined : requireTogether(debt, 'minPercent', 'minFloor'),
  ];
}

function checkDebtEvent(event: DebtEvent): RuleResult[] {
  return [
    rejectIf(event.type !== 'limit_change' && event.amount === 0, 'amount', 'notPositive'),
    allowOnlyIf(event.type === 'purchase', event, 'interestFreeUntil', 'type'),
    checkDateOrder(event.date, event.interestFreeUntil, 'interestFreeUntil'),
    allowOnlyIf(event.type === 'extra_payment', event, 'repeatMonthly', 'type'),
    allowOnlyIf(isSet(event.repeatMonthly), event, 'until', 'repeatMonthly'),
    checkDateOrder(event.date, event.until, 'until'),
  ];
}

/** The rules that relate two or more fields of one record. */
export const CROSS_FIELD_RULES: {
  readonly [Name in CollectionName]?: (record: RecordTypes[Name]) => RuleResult[];
} = {
  items: checkItem,
  itemChanges: checkItemChange,
  budgets: (budget) => checkAmountRange(budget.amount, budget),
  debts: checkDebt,
  debtEvents: checkDebtEvent,
};
