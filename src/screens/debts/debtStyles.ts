import type { IconName } from '../../components/ui/Icon';
import type { Debt } from '../../domain/records';
import type { Tone } from '../../theme/tokens';

export const DEBT_STYLES: Record<Debt['type'], { icon: IconName; tone: Tone }> = {
  loan: { icon: 'cash-outline', tone: 'transfer' },
  mortgage: { icon: 'home-outline', tone: 'positive' },
  credit_card: { icon: 'card-outline', tone: 'warning' },
  store_card: { icon: 'storefront-outline', tone: 'scenario' },
};
