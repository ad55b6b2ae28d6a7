import type { Category } from '../../../domain/records';
import { CATEGORY_COLORS } from '../../../theme/tokens';

/** Returns a function that allocates the least used palette colour, given `usedColors`. */
function createColorAllocator(usedColors: readonly (string | undefined)[]): () => string {
  const usages = CATEGORY_COLORS.map((color) => ({
    color,
    count: usedColors.filter((usedColor) => usedColor?.toUpperCase() === color).length,
  }));
  return () => {
    const leastUsed = usages.reduce((least, usage) => (usage.count < least.count ? usage : least));
    leastUsed.count++;
    return leastUsed.color;
  };
}

/** Completes `categories` with colours, which imported ones may lack. */
export function fillCategoryColors(categories: readonly Category[]): Required<Category>[] {
  const allocateColor = createColorAllocator(categories.map((category) => category.colour));
  return categories.map((category) => ({
    ...category,
    colour: category.colour ?? allocateColor(),
  }));
}

/** Returns the colour for a new category: the first of the palette that is shown least. */
export function getNextCategoryColor(categories: readonly Category[]): string {
  const shownColors = fillCategoryColors(categories).map((category) => category.colour);
  return createColorAllocator(shownColors)();
}
