import type { IconCircleProps } from '../../components/ui/IconCircle';
import type { Budget } from '../../domain/records';
import { inferCategoryIcon } from '../shared/categories/categoryIcon';
import { useCategoryLookup } from '../shared/categories/useCategoryLookup';

/** Returns a function from a budget to its circle: an icon for its name, in its category's colour. */
export function useBudgetIconLookup(): (budget: Budget) => IconCircleProps {
  const getCategory = useCategoryLookup();
  return ({ name, categoryId }) => {
    const { icon, color } = getCategory(categoryId);
    return {
      icon: inferCategoryIcon(name, icon),
      color: categoryId === undefined ? undefined : color,
    };
  };
}
