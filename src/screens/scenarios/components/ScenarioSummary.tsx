import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TileGrid } from '../../../components/layout/TileGrid';
import { getBalanceTone } from '../../../components/ui/amountTones';
import { FigureTile, type FigureTileProps } from '../../../components/ui/FigureTile';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import type { Day } from '../../../domain/day';
import { getHorizonEnd } from '../../../domain/horizon';
import type { BalancePoint } from '../../../engine/views/callouts';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import {
  selectScenarioOutcome,
  selectSummaryHorizon,
} from '../../../state/selectors/scenarioSelectors';
import { selectViewedAccount } from '../../../state/selectors/viewSelectors';

interface BalanceTileProps extends Pick<FigureTileProps, 'icon' | 'label'> {
  date: Day;
  balance: number;
  baselineBalance: number;
}

function describeDifference(t: TFunction, amount: number) {
  if (amount > 0)
    return { tone: 'positive', text: t('scenarios.summary.higher', { amount }) } as const;
  if (amount < 0)
    return { tone: 'negative', text: t('scenarios.summary.lower', { amount: -amount }) } as const;
  return {
    tone: 'neutral',
    text: t(amount === 0 ? 'scenarios.summary.same' : 'common.tooLarge'),
  } as const;
}

function BalanceTile({ date, balance, baselineBalance, ...tileProps }: BalanceTileProps) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const difference = describeDifference(t, balance - baselineBalance);
  return (
    <FigureTile
      {...tileProps}
      tone={difference.tone}
      value={formatMoney(balance)}
      valueTone={getBalanceTone(balance)}
      captions={[formatDay(date), difference.text]}
    />
  );
}

function ShortfallNotice({ point, baseline }: { point: BalancePoint; baseline?: BalancePoint }) {
  const { t } = useTranslation();
  const name = point.account?.name ?? t('scenarios.summary.total');
  const baselineKey = baseline?.date === point.date ? 'equallyShort' : 'alsoShort';
  return (
    <Notice
      tone="warning"
      title={t('scenarios.summary.goesShort', { name, date: point.date })}
      message={
        baseline
          ? t(`scenarios.summary.${baselineKey}`, { date: baseline.date })
          : t('scenarios.summary.neverShort')
      }
    />
  );
}

/** What the scenario does to the low point and the end balance of the viewed account. */
export function ScenarioSummary({ scenarioId }: { scenarioId: string }) {
  const { t } = useTranslation();
  const horizon = useAppSelector(selectSummaryHorizon);
  const today = useAppSelector(selectToday);
  const account = useAppSelector(selectViewedAccount)?.name ?? t('common.allAccounts');
  const { lowest, endBalance, firstShort } = useAppSelector((state) =>
    selectScenarioOutcome(state, scenarioId),
  );
  const baseline = useAppSelector((state) => selectScenarioOutcome(state, undefined));
  if (!lowest || !baseline.lowest) return null;

  return (
    <View className="gap-1.5">
      <TileGrid>
        <BalanceTile
          icon="trending-down-outline"
          label={t('common.lowestBalance')}
          date={lowest.date}
          balance={lowest.balance}
          baselineBalance={baseline.lowest.balance}
        />
        <BalanceTile
          icon="flag-outline"
          label={t('compare.endBalance')}
          date={getHorizonEnd(today, horizon)}
          balance={endBalance ?? NaN}
          baselineBalance={baseline.endBalance ?? NaN}
        />
      </TileGrid>
      <Text size={12} tone="secondary">
        {t('scenarios.summary.span', { account, horizon: t(`common.horizons.${horizon}`) })}
      </Text>
      {firstShort && <ShortfallNotice point={firstShort} baseline={baseline.firstShort} />}
    </View>
  );
}
