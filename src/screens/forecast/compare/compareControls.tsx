import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picker } from '../../../components/overlays/Picker';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectComparison } from '../../../state/selectors/comparisonSelectors';
import { selectForecastView } from '../../../state/selectors/forecastSelectors';
import { selectHasScenarios } from '../../../state/selectors/planSelectors';
import { viewChanged } from '../../../state/slices/viewSlice';
import { useScenarioOptions } from '../../shared/useRecordOptions';

/** It appears once there is a forecast, and a scenario to compare it with. */
export function CompareToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isComparing = useAppSelector((state) => state.view.isComparing);
  const canCompare = useAppSelector(
    (state) => selectHasScenarios(state) && selectForecastView(state).accounts.length > 0,
  );
  if (!canCompare) return null;
  return (
    <Chip
      role="checkbox"
      icon="git-compare-outline"
      label={t('compare.toggle')}
      isSelected={isComparing}
      onPress={() => dispatch(viewChanged({ isComparing: !isComparing }))}
    />
  );
}

export function ComparedScenarioPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const options = useScenarioOptions();
  const comparison = useAppSelector(selectComparison);
  if (!comparison) return null;
  return (
    <View className="flex-row items-center gap-3">
      <View aria-hidden className="flex-1">
        <Text size={14} weight="medium" tone="secondary" className="text-right">
          {t('compare.picker')}
        </Text>
      </View>
      <View className="flex-1">
        <Picker
          label={t('compare.picker')}
          variant="scenarioFilter"
          icon="git-compare-outline"
          options={options.filter(({ value }) => value !== comparison.viewed.scenario?.id)}
          value={comparison.compared.scenario?.id}
          onChange={(comparedScenarioId) => dispatch(viewChanged({ comparedScenarioId }))}
        />
      </View>
    </View>
  );
}
