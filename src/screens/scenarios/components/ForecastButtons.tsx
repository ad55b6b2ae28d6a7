import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { useAppSelector } from '../../../state/hooks';
import { selectSummaryHorizon } from '../../../state/selectors/scenarioSelectors';
import { useShowForecast } from '../useShowForecast';

export function ForecastButtons({ scenarioId }: { scenarioId: string }) {
  const { t } = useTranslation();
  const showForecast = useShowForecast();
  // Forecast opens on the summary's horizon, so that both show the same figures.
  const horizon = useAppSelector(selectSummaryHorizon);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        className="grow"
        label={t('scenarios.view')}
        onPress={() => showForecast({ scenarioId, horizon })}
      />
      <Button
        className="grow-[3]"
        label={t('scenarios.compare')}
        onPress={() =>
          showForecast({
            scenarioId: undefined,
            comparedScenarioId: scenarioId,
            isComparing: true,
            horizon,
          })
        }
      />
    </View>
  );
}
