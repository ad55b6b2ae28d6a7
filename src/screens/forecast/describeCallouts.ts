import type { TFunction } from 'i18next';
import { getBalanceTone } from '../../components/ui/amountTones';
import type { FigureTileProps } from '../../components/ui/FigureTile';
import type { Day } from '../../domain/day';
import type { Horizon } from '../../domain/horizon';
import type { BalancePoint, Callout, Callouts, TargetCallout } from '../../engine/views/callouts';
import type { ForecastView } from '../../engine/views/view';
import type { Format } from '../../i18n/format';
import type { CalloutOfferProps } from '../answers/CalloutOffer';
import { ALERT_STYLES } from '../shared/alertStyles';

interface CalloutContext {
  t: TFunction;
  format: Format;
  view: ForecastView;
  horizon: Horizon;
}

interface CalloutDescription extends Omit<FigureTileProps, 'onPress'> {
  /** The day that the tile opens. */
  day: Day | undefined;
  offer?: CalloutOfferProps;
}

function describeHorizon({ t, horizon }: CalloutContext): string {
  return t('forecast.callouts.within', { horizon: t(`common.horizons.${horizon}`) });
}

function describeWorstBalance(t: TFunction, expected: BalancePoint, worst: BalancePoint): string {
  const { date, balance: amount } = worst;
  if (date !== expected.date) return t('forecast.callouts.worstBalanceOnDate', { amount, date });
  if (amount !== expected.balance) return t('forecast.callouts.worstBalance', { amount });
  return t('forecast.callouts.worstSame');
}

function describeLowest(
  context: CalloutContext,
  expected: BalancePoint,
  worst: BalancePoint,
): CalloutDescription {
  const { t, format } = context;
  const nonNegativeTone = worst.balance < 0 ? 'warning' : 'positive';
  return {
    icon: 'trending-down-outline',
    tone: expected.balance < 0 ? 'negative' : nonNegativeTone,
    label: t('common.lowestBalance'),
    value: format.formatMoney(expected.balance),
    valueTone: getBalanceTone(expected.balance),
    captions: [
      t('common.onDate', { date: expected.date }),
      describeWorstBalance(t, expected, worst),
    ],
    day: expected.date,
  };
}

/** Returns the name of the account of `point` if the view has several accounts. */
function getAccountName({ view }: CalloutContext, point: Pick<BalancePoint, 'account'>) {
  return view.accounts.length > 1 ? point.account?.name : undefined;
}

function describeWorstBreach(context: CalloutContext, callout: Callout<BalancePoint>): string {
  const { t } = context;
  const { expected, worst } = callout;
  if (!worst) return t('forecast.callouts.worstNone');
  const { date } = worst;
  const name = getAccountName(context, worst);
  if (name !== undefined && worst.account !== expected?.account) {
    return t('forecast.callouts.worstAccountDate', { name, date });
  }
  if (date === expected?.date) return describeWorstBalance(t, expected, worst);
  return t('forecast.callouts.worstDate', { date });
}

function describeBreach(
  context: CalloutContext,
  breach: 'belowZero' | 'pastLimit',
  callout: Callout<BalancePoint>,
): CalloutDescription {
  const { t, format, view } = context;
  const { expected, worst } = callout;
  const label = t(`forecast.callouts.${breach}`);
  const worstCaption = describeWorstBreach(context, callout);
  if (!expected) {
    return {
      ...(worst ? ALERT_STYLES.atRisk : { icon: 'shield-checkmark-outline', tone: 'positive' }),
      label,
      value: t('forecast.callouts.none'),
      captions: [describeHorizon(context), worstCaption],
      day: worst?.date,
    };
  }
  const { date, balance: amount } = expected;
  const captions = [
    getAccountName(context, expected),
    t('forecast.callouts.balance', { amount }),
    worstCaption,
  ];
  return {
    ...ALERT_STYLES[breach],
    label,
    value: date === view.projection.today ? t('common.today') : format.formatDay(date),
    valueTone: 'negative',
    captions: captions.filter((text) => text !== undefined),
    day: date,
    offer: expected.account && { accountId: expected.account.id, breach },
  };
}

function describeWorstCrossing(t: TFunction, { expected, worst }: TargetCallout): string {
  if (!worst) return t('forecast.callouts.worstNotReached');
  const { date, fallsBelowDate } = worst;
  if (date === expected?.date && fallsBelowDate === expected.fallsBelowDate) {
    return t('forecast.callouts.worstSame');
  }
  return fallsBelowDate === undefined
    ? t('forecast.callouts.worstDate', { date })
    : t('forecast.callouts.worstFallsBelow', { date, fallsBelowDate });
}

function describeCrossing(context: CalloutContext, { expected }: TargetCallout) {
  const { t, format, view, horizon } = context;
  if (!expected)
    return {
      value: t('forecast.callouts.notYet'),
      caption: t('forecast.callouts.notWithin', { horizon: t(`common.horizons.${horizon}`) }),
    };
  const { date, fallsBelowDate } = expected;
  return {
    value: date === view.projection.today ? t('forecast.callouts.reached') : format.formatDay(date),
    caption:
      fallsBelowDate === undefined
        ? t('forecast.callouts.staysAbove')
        : t('forecast.callouts.fallsBelow', { date: fallsBelowDate }),
  };
}

function describeTarget(context: CalloutContext, callout: TargetCallout): CalloutDescription {
  const { t } = context;
  const { account, target, expected } = callout;
  const isAlwaysAboveTarget =
    expected?.date === context.view.projection.today && expected.fallsBelowDate === undefined;
  const { value, caption } = describeCrossing(context, callout);
  const captions = [getAccountName(context, callout), caption, describeWorstCrossing(t, callout)];
  return {
    icon: 'flag-outline',
    tone: 'transfer',
    label: t('forecast.callouts.target', { amount: target }),
    value,
    captions: captions.filter((text) => text !== undefined),
    day: expected?.date,
    offer: isAlwaysAboveTarget ? undefined : { account, target },
  };
}

/** Describes the callouts that apply to the accounts in view, the lowest balance first. */
export function describeCallouts(
  context: CalloutContext,
  callouts: Callouts,
): CalloutDescription[] {
  const { lowest, belowZero, pastLimit, targets } = callouts;
  if (!lowest.expected || !lowest.worst) return [];
  const { accounts, limitBalance } = context.view;
  const hasNonCredit = accounts.some(({ account }) => account.type !== 'credit');
  return [
    describeLowest(context, lowest.expected, lowest.worst),
    ...(hasNonCredit ? [describeBreach(context, 'belowZero', belowZero)] : []),
    ...(limitBalance === undefined ? [] : [describeBreach(context, 'pastLimit', pastLimit)]),
    ...targets.map((target) => describeTarget(context, target)),
  ];
}
