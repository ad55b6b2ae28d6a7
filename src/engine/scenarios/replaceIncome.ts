import { addDays, getEarlierDay, MAX_DAY, MIN_DAY, type Day } from '../../domain/day';
import { composeEdits } from '../../domain/edits/composeEdits';
import { saveItemChange } from '../../domain/edits/saveItemChange';
import { saveRecord } from '../../domain/edits/saveRecords';
import type { PlanEdit } from '../../domain/plan';
import type { Item } from '../../domain/records';
import { continueSchedule } from '../items/continueSchedule';
import { findLatestOccurrence } from '../items/pastOccurrences';
import { listNextOccurrences } from '../schedule/occurrences';

/** The fields picked from `Item` are those of the new income. */
export interface IncomeReplacement extends Pick<Item, 'id' | 'name' | 'expected' | 'scenarioId'> {
  oldIncome: Item;
  /** The old income is paused from this day on. */
  from: Day;
  /** Undefined keeps the paydays of the old income. */
  firstPayday?: Day;
}

const NO_ANCHOR = {
  scheduleDayOfMonth: undefined,
  scheduleNth: undefined,
  scheduleWeekday: undefined,
};

/** The new income inherits the account, category and interval, but no range, rise or end. */
function buildNewIncome({ oldIncome, from, firstPayday, ...fields }: IncomeReplacement): Item {
  const { low, high, risePercent, riseFrom, end, ...inherited } = oldIncome;
  const start = firstPayday ?? from;
  const continued = { ...inherited, start, ...continueSchedule(inherited, start), ...fields };
  // One date cannot fix both days of a twice-monthly schedule, so those days stay.
  const keepsPaydays =
    firstPayday === undefined ||
    firstPayday === continued.start ||
    continued.scheduleSecondDay !== undefined;
  return keepsPaydays ? continued : { ...continued, ...NO_ANCHOR, start };
}

/** Returns the paydays on either side of the change, which show any gap between the two incomes. */
export function getAdjacentPaydays(replacement: Omit<IncomeReplacement, 'expected'>) {
  const { oldIncome, from } = replacement;
  const end = getEarlierDay(oldIncome.end ?? MAX_DAY, addDays(from, -1));
  const newIncome = buildNewIncome({ ...replacement, expected: oldIncome.expected });
  return {
    lastOld: findLatestOccurrence({ ...oldIncome, end }, MAX_DAY)?.date,
    firstNew: listNextOccurrences(newIncome, [], MIN_DAY, 1)[0]?.date,
  };
}

/** Pauses the old income and adds the new one, both within the scenario. */
export function replaceIncome(replacement: IncomeReplacement, createId: () => string): PlanEdit {
  const { oldIncome, from, scenarioId } = replacement;
  return composeEdits(
    saveItemChange({ id: createId(), itemId: oldIncome.id, scenarioId, type: 'pause', from }),
    saveRecord('items', buildNewIncome(replacement)),
  );
}
