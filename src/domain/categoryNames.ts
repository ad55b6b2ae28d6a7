import type { Category } from './records';

function normaliseName(name: string): string {
  return name.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Finds the category called `name`, ignoring case and spacing. */
export function findCategoryByName(
  categories: readonly Category[],
  name: string,
): Category | undefined {
  const normalisedName = normaliseName(name);
  return categories.find((category) => normaliseName(category.name) === normalisedName);
}
