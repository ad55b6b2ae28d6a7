import type { IconName } from '../../../components/ui/Icon';
import type { Item } from '../../../domain/records';
import type { Tone } from '../../../theme/tokens';

export const ITEM_FLOWS = ['income', 'expense', 'transfer'] as const;
export type ItemFlow = (typeof ITEM_FLOWS)[number];

export const ITEM_FLOW_STYLES: Record<ItemFlow, { icon: IconName; tone: Tone }> = {
  income: { icon: 'arrow-down-outline', tone: 'positive' },
  expense: { icon: 'arrow-up-outline', tone: 'negative' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'transfer' },
};

export function getItemFlow({ kind, direction }: Partial<Item>): ItemFlow {
  if (kind === 'transfer') return 'transfer';
  return direction === 'in' ? 'income' : 'expense';
}
