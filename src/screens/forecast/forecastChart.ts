import type { TFunction } from 'i18next';
import type {
  ChartBand,
  ChartData,
  ChartSeries,
  ReferenceLine,
} from '../../components/charts/chartData';
import type { Horizon } from '../../domain/horizon';
import type { BalancePoint } from '../../engine/views/callouts';
import { getBalances, type LineName } from '../../engine/series';
import type { ForecastView } from '../../engine/views/view';
import { getHorizonRange } from '../../engine/views/viewSummary';
import type { Comparison } from '../../state/selectors/comparisonSelectors';
import { getScenarioName } from '../shared/scenarioName';

interface ChartSource {
  view: ForecastView;
  horizon: Horizon;
  lowPoint: BalancePoint;
  comparison: Comparison | undefined;
}

function buildSeries(t: TFunction, view: ForecastView, line: LineName): ChartSeries {
  return {
    label: t(`forecast.lines.${line}`),
    tone: 'positive',
    start: view.start,
    values: view[line],
  };
}

function listExpectedSeries(t: TFunction, { view, comparison }: ChartSource): ChartSeries[] {
  const expected = buildSeries(t, view, 'expected');
  if (!comparison) return [expected];
  const { viewed, compared } = comparison;
  return [
    { ...expected, label: getScenarioName(t, viewed.scenario) },
    {
      ...buildSeries(t, compared.view, 'expected'),
      label: getScenarioName(t, compared.scenario),
      tone: 'scenario',
    },
  ];
}

function buildBand(t: TFunction, view: ForecastView): ChartBand | undefined {
  if (view.worst.every((balance, index) => balance === view.best[index])) return undefined;
  return {
    label: t('forecast.lines.band'),
    lower: buildSeries(t, view, 'worst'),
    upper: buildSeries(t, view, 'best'),
  };
}

function listReferenceLines(t: TFunction, view: ForecastView): ReferenceLine[] {
  const { limitBalance = 0, target, accounts } = view;
  const lines: ReferenceLine[] = [];
  if (limitBalance < 0) {
    const hasCredit = accounts.some(({ account }) => account.type === 'credit');
    const label = t(hasCredit ? 'forecast.lines.limit' : 'forecast.lines.overdraftLimit');
    lines.push({ label, tone: 'negative', value: limitBalance });
  }
  if (target !== undefined) {
    lines.push({ label: t('forecast.lines.target'), tone: 'transfer', value: target });
  }
  return lines;
}

/** Returns the limit, or else zero, which does not apply to credit accounts alone. */
function getDangerThreshold({ limitBalance, accounts }: ForecastView): number | undefined {
  const isAllCredit = accounts.every(({ account }) => account.type === 'credit');
  return limitBalance ?? (isAllCredit ? undefined : 0);
}

export function buildChartData(t: TFunction, source: ChartSource): ChartData {
  const { view, horizon, lowPoint } = source;
  return {
    range: getHorizonRange(view, horizon),
    series: listExpectedSeries(t, source),
    band: buildBand(t, view),
    referenceLines: listReferenceLines(t, view),
    dangerThreshold: getDangerThreshold(view),
    marker: {
      label: t('forecast.lines.lowPoint', { amount: lowPoint.balance }),
      tone: lowPoint.balance < 0 ? 'negative' : 'positive',
      day: lowPoint.date,
      value: lowPoint.balance,
    },
  };
}

/** Describes the chart for screen readers. */
export function describeChart(t: TFunction, source: ChartSource): string {
  const { view, horizon, lowPoint, comparison } = source;
  const range = getHorizonRange(view, horizon);
  const { worst, expected, best } = getBalances(view, range.last)!;
  const comparedBalances = comparison && getBalances(comparison.compared.view, range.last);
  const sentences = [
    t('forecast.summary.expected', {
      ...range,
      lowDate: lowPoint.date,
      low: lowPoint.balance,
      amount: expected,
    }),
    worst !== best && t('forecast.summary.range', { worst, best }),
    comparedBalances &&
      t('forecast.summary.compared', {
        name: getScenarioName(t, comparison.compared.scenario),
        amount: comparedBalances.expected,
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}
