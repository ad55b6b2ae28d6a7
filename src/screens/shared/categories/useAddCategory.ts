import { findCategoryByName } from '../../../domain/categoryNames';
import { saveRecord } from '../../../domain/edits/saveRecords';
import { createId } from '../../../state/createId';
import { useAppStore } from '../../../state/hooks';
import { getNextCategoryColor } from './categoryColors';
import { usePlanEditor } from '../usePlanEditor';

/**
 * Returns a function that adds a category unless one already has that name. It returns the id of
 * either, or undefined if the edit was refused.
 */
export function useAddCategory(): (name: string) => string | undefined {
  const store = useAppStore();
  const applyEdit = usePlanEditor();
  return (name) => {
    const { categories } = store.getState().plan;
    const existing = findCategoryByName(categories, name);
    if (existing) return existing.id;
    const category = { id: createId(), name, colour: getNextCategoryColor(categories) };
    return applyEdit(saveRecord('categories', category)) ? category.id : undefined;
  };
}
