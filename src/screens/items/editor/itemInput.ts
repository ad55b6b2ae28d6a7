import type { FormDefinition } from '../../../components/forms/formSchema';
import { MAX_DAY } from '../../../domain/day';
import type { Item } from '../../../domain/records';
import { validateFields, validateRecord } from '../../../domain/validation/validateRecord';
import type { Violation } from '../../../domain/validation/violation';
import type { ItemDraft } from '../../../engine/items/itemDraft';
import { findNthPaymentDate } from '../../../engine/schedule/occurrences';
import { listScheduledDays, type Schedule } from '../../../engine/schedule/scheduledDays';
import { getItemFlow, type ItemFlow } from '../../shared/items/itemFlow';
import { buildSchedule, toScheduleInput, type ScheduleInput } from './scheduleInput';

export const END_RULES = ['never', 'date', 'count'] as const;

export interface ItemInput extends Item, ScheduleInput, Omit<ItemDraft, 'item'> {
  flow: ItemFlow;
  endRule: (typeof END_RULES)[number];
  paymentCount?: number;
  /** An imported one-off can have an end or a rise, which the form must show instead of dropping. */
  isOneOffWithTerms: boolean;
}

/** Tells whether the end and the yearly rise are shown and saved. */
export function hasTerms({ repeat, isOneOffWithTerms }: Partial<ItemInput>): boolean {
  return repeat !== 'once' || isOneOffWithTerms === true;
}

export function toItemInput(item: Partial<Item>, changes: ItemDraft['changes']) {
  const { scheduleUnit, end, risePercent, categoryId, scenarioId } = item;
  const input: Partial<ItemInput> = {
    ...item,
    ...toScheduleInput(item),
    categoryId,
    scenarioId,
    flow: getItemFlow(item),
    endRule: end === undefined ? 'never' : 'date',
    isOneOffWithTerms: scheduleUnit === undefined && (end ?? risePercent) !== undefined,
    changes,
    settledAccountIds: [],
  };
  return input;
}

/** Returns the schedule of `input` if it is valid, which listing its dates requires. */
function findValidSchedule(input: Partial<ItemInput>): Schedule | undefined {
  const schedule = { ...buildSchedule(input), start: input.start };
  const isInvalid = validateRecord('items', schedule).some(({ field }) => field in schedule);
  return isInvalid ? undefined : (schedule as Schedule);
}

function buildEnd(input: Partial<ItemInput>): Item['end'] {
  if (input.endRule !== 'count') return input.endRule === 'date' ? input.end : undefined;
  const schedule = findValidSchedule(input);
  return schedule && findNthPaymentDate(schedule, input.paymentCount ?? 0);
}

function buildTerms(input: Partial<ItemInput>): Partial<Item> {
  if (!hasTerms(input)) return {};
  const { risePercent } = input;
  const riseFrom = risePercent === undefined ? undefined : input.riseFrom;
  return { end: buildEnd(input), risePercent, riseFrom };
}

function buildFlow(input: Partial<ItemInput>): Partial<Item> {
  const { flow, repeat, direction = 'out', toAccountId } = input;
  if (flow === 'transfer') return { kind: 'transfer', direction, toAccountId };
  return {
    kind: repeat === 'once' ? 'oneoff' : 'recurring',
    direction: flow === 'income' ? 'in' : 'out',
  };
}

function buildDraft(input: Partial<ItemInput>): ItemDraft {
  const { id, name, accountId, categoryId, scenarioId, expected, low, high, start } = input;
  const { changes = [], settledAccountIds = [] } = input;
  const typedFields = { id, name, accountId, categoryId, scenarioId, expected, low, high, start };
  const item = {
    ...typedFields,
    ...buildFlow(input),
    ...buildSchedule(input),
    ...buildTerms(input),
  };
  return { item: item as Item, changes, settledAccountIds };
}

function validatePaymentCount(item: Item, input: Partial<ItemInput>): Violation[] {
  if (!hasTerms(input) || input.endRule !== 'count' || item.end !== undefined) return [];
  const schedule = findValidSchedule(input);
  if (!schedule) return [];
  const max = listScheduledDays(schedule, { first: schedule.start, last: MAX_DAY }).length;
  return validateFields({ paymentCount: { type: 'integer', min: 1, max } }, input);
}

function validateDraft(draft: Partial<ItemDraft>, input: Partial<ItemInput>): Violation[] {
  const item = draft.item!;
  const violations = validateRecord('items', item).concat(validatePaymentCount(item, input));
  if (input.repeat === 'twiceMonthly' && item.scheduleSecondDay === undefined) {
    violations.push({ field: 'scheduleSecondDay', reason: 'required' });
  }
  if (hasTerms(input) && input.endRule === 'date' && item.end === undefined) {
    violations.push({ field: 'end', reason: 'required' });
  }
  return violations;
}

export const ITEM_FORM: Omit<FormDefinition<ItemInput, ItemDraft>, 'initialInput'> = {
  inputTypes: {
    name: 'text',
    expected: 'money',
    low: 'money',
    high: 'money',
    start: 'day',
    end: 'day',
    paymentCount: 'integer',
    scheduleEvery: 'integer',
    scheduleDayOfMonth: 'integer',
    scheduleSecondDay: 'integer',
    risePercent: 'rate',
    riseFrom: 'day',
  },
  buildResult: buildDraft,
  validateResult: validateDraft,
};
