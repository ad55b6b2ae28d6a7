import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../../components/layout/TileGrid';
import { FigureTile } from '../../../components/ui/FigureTile';
import type { Day } from '../../../domain/day';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectSafeToSpend } from '../../../state/selectors/answerSelectors';
import { selectCallouts, selectForecastView } from '../../../state/selectors/forecastSelectors';
import { selectHorizon } from '../../../state/selectors/viewSelectors';
import { CalloutOffer } from '../../answers/CalloutOffer';
import { SafeToSpendTile } from '../../answers/safeToSpend/SafeToSpendTile';
import { describeCallouts } from '../describeCallouts';

export function CalloutTiles({ onOpenDay }: { onOpenDay(day: Day): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const view = useAppSelector(selectForecastView);
  const horizon = useAppSelector(selectHorizon);
  const callouts = useAppSelector(selectCallouts);
  const safeToSpend = useAppSelector(selectSafeToSpend);
  const [lowestTile, ...otherTiles] = describeCallouts({ t, format, view, horizon }, callouts).map(
    ({ day, offer, ...tile }, index) => (
      <FigureTile
        key={index}
        {...tile}
        footer={offer && <CalloutOffer {...offer} />}
        onPress={day === undefined ? undefined : () => onOpenDay(day)}
      />
    ),
  );
  return (
    <TileGrid>
      {lowestTile}
      {safeToSpend && <SafeToSpendTile answer={safeToSpend} />}
      {otherTiles}
    </TileGrid>
  );
}
