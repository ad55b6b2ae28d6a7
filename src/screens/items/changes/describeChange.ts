import type { TFunction } from 'i18next';
import type { IconCircleProps } from '../../../components/ui/IconCircle';
import type { ItemChange } from '../../../domain/records';

export const CHANGE_STYLES = {
  pause: { icon: 'pause-outline', tone: 'warning' },
  amount: { icon: 'pricetag-outline', tone: 'transfer' },
} as const satisfies Record<ItemChange['type'], IconCircleProps>;

/** Returns the message key and values that every wording of `change` shares. */
export function getChangeMessage({ type, from, until, amount }: ItemChange) {
  const boundedSpan = until === from ? 'oneDay' : 'bounded';
  const key = `${type}.${until === undefined ? 'open' : boundedSpan}` as const;
  return { key, values: { from, until: until ?? from, amount: amount ?? 0 } };
}

/** Describes `change` without naming its item, as in "Paused from 1 Feb". */
export function describeChange(t: TFunction, change: ItemChange): string {
  const { key, values } = getChangeMessage(change);
  return t(`items.changes.${key}`, values);
}
