import type { Day } from '../../domain/day';
import type { Plan } from '../../domain/plan';
import type { Item } from '../../domain/records';
import { groupChangesByItem, listNextOccurrences } from '../schedule/occurrences';

/**
 * Lists the baseline's recurring outflows of a category that still post on or after `today`. The
 * forecast counts them in addition to any budget of that category.
 */
export function listOverlappingOutflows(
  { items, itemChanges }: Pick<Plan, 'items' | 'itemChanges'>,
  categoryId: string,
  today: Day,
): Item[] {
  const changesByItem = groupChangesByItem(itemChanges);
  return items
    .filter((item) => item.categoryId === categoryId && item.scenarioId === undefined)
    .filter((item) => item.kind === 'recurring' && item.direction === 'out')
    .filter((item) => {
      const changes = changesByItem.get(item.id) ?? [];
      return listNextOccurrences(item, changes, today, 1).length > 0;
    });
}
