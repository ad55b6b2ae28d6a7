import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartData } from '../../../components/charts/chartData';
import { LineChart } from '../../../components/charts/LineChart';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import type { Affordability, PurchaseOutcome } from '../../../engine/answers/affordability';
import { HeadlineBalance } from '../../../components/ui/HeadlineBalance';

const CHART_HEIGHT = 150;

interface OutcomeCardProps {
  answer: Affordability;
  outcome: PurchaseOutcome;
}

function buildOutcomeChart(t: TFunction, { answer, outcome }: OutcomeCardProps): ChartData {
  const { currentLine, floor } = answer;
  const { line, lowPoint, range } = outcome;
  return {
    range: { first: line.start, last: range.last },
    series: [
      { ...line, label: t('answers.afford.withIt'), tone: 'positive' },
      { ...currentLine, label: t('answers.afford.withoutIt'), tone: 'neutral' },
    ],
    referenceLines:
      floor < 0 ? [{ label: t('forecast.lines.limit'), tone: 'negative', value: floor }] : [],
    dangerThreshold: floor,
    marker: {
      label: t('forecast.lines.lowPoint', { amount: lowPoint.balance }),
      tone: lowPoint.balance < floor ? 'negative' : 'positive',
      day: lowPoint.date,
      value: lowPoint.balance,
    },
  };
}

export function OutcomeCard({ answer, outcome }: OutcomeCardProps) {
  const { t } = useTranslation();
  const data = useMemo(() => buildOutcomeChart(t, { answer, outcome }), [t, answer, outcome]);
  const { name } = answer.account;
  const { lowPoint, range, laterShortDate } = outcome;
  // The verdict already gives the later shortfall of an immediate purchase.
  const isDelayed = range.first > answer.immediate.range.first;
  return (
    <Card className="gap-2 p-4">
      <HeadlineBalance
        label={t('answers.afford.lowPoint')}
        balance={lowPoint.balance}
        caption={t('answers.afford.lowPointCaption', { ...range, date: lowPoint.date })}
      />
      <LineChart
        data={data}
        height={CHART_HEIGHT}
        summary={t('answers.afford.chartSummary', { ...lowPoint, name, last: range.last })}
      />
      {isDelayed && laterShortDate !== undefined && (
        <Notice tone="warning" message={t('answers.afford.laterShort', { date: laterShortDate })} />
      )}
    </Card>
  );
}
