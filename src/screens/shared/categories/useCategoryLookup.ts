import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/ui/Icon';
import { useAppSelector } from '../../../state/hooks';
import type { RootState } from '../../../state/rootReducer';
import { useThemeColors } from '../../../theme/theme';
import { fillCategoryColors } from './categoryColors';
import { DEFAULT_CATEGORY_ICON, inferCategoryIcon } from './categoryIcon';

interface CategoryAppearance {
  name: string;
  color: string;
  icon: IconName;
}

const selectAppearanceById = createSelector(
  [(state: RootState) => state.plan.categories],
  (categories) =>
    new Map<string | undefined, CategoryAppearance>(
      fillCategoryColors(categories).map(({ id, name, colour }) => [
        id,
        { name, color: colour, icon: inferCategoryIcon(name) },
      ]),
    ),
);

/** Returns a function from a category's id to how it is shown. Undefined is "Uncategorised". */
export function useCategoryLookup(): (categoryId: string | undefined) => CategoryAppearance {
  const { t } = useTranslation();
  const { neutral } = useThemeColors();
  const appearanceById = useAppSelector(selectAppearanceById);
  return useCallback(
    (categoryId) =>
      appearanceById.get(categoryId) ?? {
        name: t('common.uncategorised'),
        color: neutral,
        icon: DEFAULT_CATEGORY_ICON,
      },
    [appearanceById, neutral, t],
  );
}
