import type { Day } from '../../domain/day';
import { toMoney } from '../../domain/money';
import type { DebtEvent } from '../../domain/records';
import { projectDebt, type DebtProjection } from '../debts/projectDebt';
import type { Participant, PayoffScope } from './participants';

/**
 * One debt while a plan is built month by month. Its projection assumes that the current extra
 * continues, so the engine runs again only when the amount changes.
 */
export class PlannedDebt {
  readonly participant: Participant;
  projection: DebtProjection;
  /** This month's payment date; undefined if nothing is owed on it. */
  paymentDate: Day | undefined;
  /** The largest extra that the debt can take this month. */
  capacity = 0;
  /** The part of `capacity` that bears interest. */
  bearingCapacity = 0;
  /** The part of the regular payment that the debt no longer needs this month. */
  freedPayment = 0;
  private readonly scope: PayoffScope;
  private readonly endedExtras: DebtEvent[] = [];
  /** `until` is the last date on which it was taken. */
  private currentExtra: DebtEvent | undefined;
  private nextRowIndex: number;
  private baselineRowIndex = 0;
  private hasStarted = false;

  constructor(scope: PayoffScope, participant: Participant) {
    this.scope = scope;
    this.participant = participant;
    this.projection = participant.baseline;
    this.nextRowIndex = this.projection.rows.filter((row) => row.date < scope.range.first).length;
  }

  hasPaymentsLeft(): boolean {
    return this.nextRowIndex < this.projection.rows.length;
  }

  /** Reads the figures of month `monthIndex` of the plan. Months must be entered in order. */
  enterMonth(monthIndex: number): void {
    const { debt, baseline, paymentDates, regularPayment } = this.participant;
    const row = this.projection.rows[this.nextRowIndex];
    if (!row || row.date !== paymentDates[monthIndex]) {
      const isProjected =
        monthIndex < paymentDates.length && this.projection.tooLargeFrom === undefined;
      this.paymentDate = undefined;
      this.capacity = 0;
      this.bearingCapacity = 0;
      this.freedPayment = this.hasStarted && isProjected ? regularPayment : 0;
      return;
    }

    while ((baseline.rows[this.baselineRowIndex]?.date ?? Infinity) < row.date) {
      this.baselineRowIndex++;
    }
    const baselineExtra = baseline.rows[this.baselineRowIndex]?.extra ?? 0;
    this.nextRowIndex++;
    this.hasStarted = true;
    this.paymentDate = row.date;
    this.capacity = row.closing + Math.max(0, row.extra - baselineExtra);
    this.bearingCapacity = debt.apr === '0' ? 0 : Math.max(0, this.capacity - row.interestFree);
    this.freedPayment = this.capacity === 0 ? Math.max(0, regularPayment - row.payment) : 0;
  }

  /** Sets this month's extra. `amount` must not exceed `capacity`. */
  payExtra(amount: number): void {
    const { paymentDate: date, currentExtra, participant, scope } = this;
    if (date === undefined) return;
    if (amount === Math.min(currentExtra?.amount ?? 0, this.capacity)) {
      if (currentExtra && amount > 0) currentExtra.until = date;
      return;
    }

    if (currentExtra) this.endedExtras.push(currentExtra);
    const { debt } = participant;
    const openExtra: DebtEvent = {
      id: '',
      debtId: debt.id,
      type: 'extra_payment',
      amount: toMoney(amount),
      date,
      repeatMonthly: true,
    };
    this.currentExtra = amount > 0 ? { ...openExtra, until: date } : undefined;
    const extras = this.endedExtras.concat(openExtra);
    this.projection = projectDebt(scope.context, debt, scope.range.last, extras);
  }

  /** Lists one event for each run of equal extras. Their ids are empty. */
  listExtras(): DebtEvent[] {
    return this.endedExtras.concat(this.currentExtra ?? []).map((extra) => {
      const { repeatMonthly, until, ...oneOff } = extra;
      return until === extra.date ? oneOff : extra;
    });
  }
}
