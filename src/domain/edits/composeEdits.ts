import type { PlanEdit } from '../plan';

/** Applies `edits` in order, as one edit. */
export function composeEdits(...edits: PlanEdit[]): PlanEdit {
  return (plan) => edits.reduce((current, edit) => edit(current), plan);
}
