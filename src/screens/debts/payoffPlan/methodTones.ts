import type { PayoffMethod } from '../../../engine/payoffPlan/comparePlans';
import type { Tone } from '../../../theme/tokens';

export const METHOD_TONES: Record<PayoffMethod, Tone> = {
  minimums: 'neutral',
  snowball: 'scenario',
  avalanche: 'positive',
};
