import type { TextTone } from './Text';

/** Returns the tone of a movement of money: green in, red out. */
export function getCashflowTone(amount: number): TextTone {
  if (amount === 0) return 'secondary';
  return amount > 0 ? 'positive' : 'negative';
}

/** Returns the tone of a balance, which is coloured only below zero. */
export function getBalanceTone(balance: number): TextTone {
  return balance < 0 ? 'negative' : 'primary';
}
