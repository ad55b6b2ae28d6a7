import type { Account, Settlement } from './records';

export type SettlementKey = Omit<Settlement, 'id'>;

type StatedBalance = Pick<Account, 'balance' | 'balanceDate'>;

export function matchesSettlement(settlement: Settlement, key: SettlementKey): boolean {
  const { holderId, sourceId, date } = settlement;
  return holderId === key.holderId && sourceId === key.sourceId && date === key.date;
}

export function hasSettlement(settlements: readonly Settlement[], key: SettlementKey): boolean {
  return settlements.some((settlement) => matchesSettlement(settlement, key));
}

/** Tells whether an edited account or debt keeps the balance that its settlements describe. */
export function isSameBalance(stored: StatedBalance | undefined, edited: StatedBalance): boolean {
  return stored?.balance === edited.balance && stored.balanceDate === edited.balanceDate;
}
