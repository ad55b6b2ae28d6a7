import type { ComponentProps } from 'react';
import { useAppSelector } from '../../state/hooks';
import { selectOutdatedAccounts } from '../../state/selectors/checkInSelectors';
import { ShortfallOffer } from './shortfall/ShortfallOffer';
import { TargetOffer } from './target/TargetOffer';

export type CalloutOfferProps = ComponentProps<typeof ShortfallOffer | typeof TargetOffer>;

/** The answer that a callout offers: a fix for its shortfall, or a way to reach its target. */
export function CalloutOffer(props: CalloutOfferProps) {
  // Any account can be the source of an offer, so all of their balances must be up to date.
  if (useAppSelector(selectOutdatedAccounts).length > 0) return null;
  return 'breach' in props ? <ShortfallOffer {...props} /> : <TargetOffer {...props} />;
}
