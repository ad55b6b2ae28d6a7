import { addDays, type Day } from '../../domain/day';
import { toMoney, type Money } from '../../domain/money';

/** The unpaid part of an interest-free purchase. It stops changing after `lastFreeDay`. */
export interface InterestFreePart {
  readonly eventId: string;
  readonly lastFreeDay: Day;
  remaining: Money;
}

/** The running balance of one debt, split into interest-bearing and interest-free parts. */
export class DebtLedger {
  balance = 0;
  /** Every interest-free part so far, by earliest expiry. */
  readonly freeParts: InterestFreePart[] = [];
  private expiredPartCount = 0;
  private bearingBalance = 0;
  /** The sum of the interest-bearing closing balances since interest last posted. */
  private balanceDays = 0;
  private firstUnaccruedDay: Day;

  constructor(accrualStart: Day) {
    this.firstUnaccruedDay = accrualStart;
  }

  getFreeBalance(): Money {
    return toMoney(this.balance - this.bearingBalance);
  }

  addBearing(amount: number): void {
    this.balance += amount;
    this.bearingBalance += amount;
  }

  addFree(part: InterestFreePart): void {
    let index = this.freeParts.length;
    while (index > 0 && this.freeParts[index - 1]!.lastFreeDay > part.lastFreeDay) index--;
    this.freeParts.splice(index, 0, part);
    this.balance += part.remaining;
  }

  /** Accrues through the day before `day`, and ends the free periods that have passed. */
  advanceTo(day: Day): void {
    let part = this.freeParts[this.expiredPartCount];
    while (part && part.lastFreeDay < day) {
      this.accrueUntil(addDays(part.lastFreeDay, 1));
      this.bearingBalance += part.remaining;
      part = this.freeParts[++this.expiredPartCount];
    }
    this.accrueUntil(day);
  }

  /** Returns the accrued sum of daily balances, and resets it. */
  takeBalanceDays(): number {
    const { balanceDays } = this;
    this.balanceDays = 0;
    return balanceDays;
  }

  /** Clears the interest-bearing part first. `amount` must not exceed the balance. */
  applyPayment(amount: number): void {
    const bearingPayment = Math.min(amount, this.bearingBalance);
    this.balance -= amount;
    this.bearingBalance -= bearingPayment;
    let unapplied = amount - bearingPayment;
    for (let index = this.expiredPartCount; unapplied > 0; index++) {
      const part = this.freeParts[index]!;
      const partPayment = Math.min(unapplied, part.remaining);
      part.remaining = toMoney(part.remaining - partPayment);
      unapplied -= partPayment;
    }
  }

  private accrueUntil(day: Day): void {
    this.balanceDays += this.bearingBalance * (day - this.firstUnaccruedDay);
    this.firstUnaccruedDay = day;
  }
}
