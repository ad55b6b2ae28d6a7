import type { ComponentProps } from 'react';
import { ShortfallOffer } from './shortfall/ShortfallOffer';
import { TargetOffer } from './target/TargetOffer';

export type CalloutOfferProps = ComponentProps<typeof ShortfallOffer | typeof TargetOffer>;

/** The answer that a callout offers: a fix for its shortfall, or a way to reach its target. */
export function CalloutOffer(props: CalloutOfferProps) {
  return 'breach' in props ? <ShortfallOffer {...props} /> : <TargetOffer {...props} />;
}
