import type { IconName } from '../../components/ui/Icon';
import type { AlertLevel } from '../../engine/views/balanceAlerts';
import type { Tone } from '../../theme/tokens';

export const ALERT_STYLES: Record<AlertLevel, { icon: IconName; tone: Tone }> = {
  pastLimit: { icon: 'ban-outline', tone: 'negative' },
  belowZero: { icon: 'alert-circle-outline', tone: 'negative' },
  atRisk: { icon: 'warning-outline', tone: 'warning' },
};
