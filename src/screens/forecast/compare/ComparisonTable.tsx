import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { ColorDot } from '../../../components/ui/ColorDot';
import { RowContainer } from '../../../components/ui/RowContainer';
import { Text } from '../../../components/ui/Text';
import { getScenarioOutcome } from '../../../engine/scenarios/scenarioOutcome';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectComparison, type ScenarioView } from '../../../state/selectors/comparisonSelectors';
import { selectHorizon } from '../../../state/selectors/viewSelectors';
import { useThemeColors } from '../../../theme/theme';
import { getScenarioName } from '../../shared/scenarioName';
import { listComparisonRows, type ComparisonRow } from './comparisonRows';
import type { Difference } from './differences';

function DifferenceBadge({ text, tone }: Difference) {
  const backgroundColor = useThemeColors()[`${tone}-tint`];
  return (
    <View className="max-w-[70%] rounded-full px-2 py-0.5" style={{ backgroundColor }}>
      <Text size={12} weight="medium" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

function TableRow({ row, columnNames }: { row: ComparisonRow; columnNames: string[] }) {
  const { label, cells, difference } = row;
  const cellLabels = cells.flatMap(({ value, caption }, index) => [
    columnNames[index],
    value,
    caption,
  ]);
  return (
    <RowContainer
      labelParts={[label, ...cellLabels, difference?.text]}
      className="gap-0.5 border-t border-border pt-2"
    >
      <View className="flex-row items-center justify-between gap-x-3">
        <Text size={13} tone="secondary" className="shrink">
          {label}
        </Text>
        {difference && <DifferenceBadge {...difference} />}
      </View>
      <View className="flex-row gap-3">
        {cells.map(({ value, caption }, index) => (
          <View key={index} className="flex-1">
            <Text size={14} weight="bold">
              {value}
            </Text>
            {caption !== undefined && (
              <Text size={12} tone="secondary">
                {caption}
              </Text>
            )}
          </View>
        ))}
      </View>
    </RowContainer>
  );
}

export function ComparisonTable() {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useThemeColors();
  const horizon = useAppSelector(selectHorizon);
  const comparison = useAppSelector(selectComparison);
  if (!comparison) return null;

  const buildColumn = ({ scenario, view }: ScenarioView, color: string) => ({
    name: getScenarioName(t, scenario),
    outcome: getScenarioOutcome(view, horizon),
    color,
  });
  const viewed = buildColumn(comparison.viewed, colors.positive);
  const compared = buildColumn(comparison.compared, colors.scenario);
  // Differences are measured from the baseline whenever it is one of the two.
  const [from, to] = comparison.compared.scenario ? [viewed, compared] : [compared, viewed];

  return (
    <Card title={t('compare.title', { name: to.name })} className="gap-2 p-4">
      <View aria-hidden className="flex-row gap-3">
        {[from, to].map(({ name, color }, index) => (
          <View key={index} className="flex-1 flex-row items-center gap-1.5">
            <ColorDot color={color} />
            <Text size={14} weight="medium" numberOfLines={3} className="shrink">
              {name}
            </Text>
          </View>
        ))}
      </View>
      {listComparisonRows(t, format, from.outcome, to.outcome).map((row, index) => (
        <TableRow key={index} row={row} columnNames={[from.name, to.name]} />
      ))}
      <Text size={12} tone="secondary" className="pt-1">
        {t('compare.note', { horizon: t(`common.horizons.${horizon}`) })}
      </Text>
    </Card>
  );
}
