import { findCategoryByName } from '../categoryNames';
import type { Day } from '../day';
import { findById } from '../plan';
import type { Category, Spend } from '../records';
import { validateRecord } from './validateRecord';
import type { Violation } from './violation';

// These rules apply only to values that the user changes, so an imported record stays editable.

/** Adds to the rules of a spend that a newly entered date is not after `today`. */
export function validateEnteredSpend(
  spend: Partial<Spend>,
  today: Day,
  storedSpend?: Spend,
): Violation[] {
  const violations = validateRecord('spends', spend);
  const { date } = spend;
  const isFuture = date !== undefined && date !== storedSpend?.date && date > today;
  return isFuture ? [...violations, { field: 'date', reason: 'futureDate' }] : violations;
}

/** Adds to the rules of a category that a newly entered name is unique among `categories`. */
export function validateEnteredCategory(
  category: Partial<Category>,
  categories: readonly Category[],
): Violation[] {
  const violations = validateRecord('categories', category);
  const { id, name } = category;
  if (name === undefined || name === findById(categories, id)?.name) return violations;
  const otherCategories = categories.filter((other) => other.id !== id);
  const isDuplicate = findCategoryByName(otherCategories, name) !== undefined;
  return isDuplicate ? [...violations, { field: 'name', reason: 'duplicateName' }] : violations;
}
