import { categories } from '../../../i18n/en/categories';
import { DEFAULT_CATEGORY_ICON, inferCategoryIcon } from './categoryIcon';

it.each([
  ['Pet food', 'paw-outline'],
  ['Petrol', 'car-outline'],
  ['Carpets', DEFAULT_CATEGORY_ICON],
])('gives "%s" the icon %s', (name, expected) => {
  expect(inferCategoryIcon(name)).toBe(expected);
});

it('has a distinct icon for each suggested name', () => {
  const icons = new Set(categories.suggestions.map((name) => inferCategoryIcon(name)));
  icons.delete(DEFAULT_CATEGORY_ICON);
  expect(icons.size).toBe(categories.suggestions.length);
});
