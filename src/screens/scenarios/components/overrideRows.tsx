import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { findById } from '../../../domain/plan';
import type { DebtEvent, Item, ItemChange } from '../../../domain/records';
import { isExpiredOneOff } from '../../../domain/scenarioRecords';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { CHANGE_STYLES, getChangeMessage } from '../../items/changes/describeChange';
import { describeSchedule } from '../../items/describeSchedule';
import { DEBT_EVENT_STYLES, describeDebtEvent } from '../../shared/debts/describeDebtEvent';
import { getItemFlow, ITEM_FLOW_STYLES } from '../../shared/items/itemFlow';

const EXPIRED_STYLE = { icon: 'warning-outline', tone: 'warning' } as const;

export function AddedItemRow({ item }: { item: Item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { name, expected, start, end, scheduleUnit } = item;
  const flow = getItemFlow(item);
  const isExpired = isExpiredOneOff(item, useAppSelector(selectToday));

  function describeDates(): string {
    if (isExpired) return t('scenarios.overrides.expired', { start });
    if (scheduleUnit === undefined) return t('scenarios.overrides.once', { start });
    const schedule = describeSchedule(t, format, item);
    return end === undefined
      ? t('scenarios.overrides.schedule', { schedule, start })
      : t('scenarios.overrides.boundedSchedule', { schedule, start, end });
  }

  return (
    <ListRow
      isSentence
      {...(isExpired ? EXPIRED_STYLE : ITEM_FLOW_STYLES[flow])}
      title={t(`scenarios.overrides.item.${flow}`, { name, amount: expected })}
      subtitle={describeDates()}
      onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
    />
  );
}

export function ItemChangeRow({ change, onPress }: { change: ItemChange; onPress(): void }) {
  const { t } = useTranslation();
  const name = useAppSelector((state) => findById(state.plan.items, change.itemId)?.name ?? '');
  const { key, values } = getChangeMessage(change);
  return (
    <ListRow
      isSentence
      {...CHANGE_STYLES[change.type]}
      title={t(`scenarios.overrides.${key}`, { ...values, name })}
      onPress={onPress}
    />
  );
}

export function DebtEventRow({ event }: { event: DebtEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, debtId, scenarioId } = event;
  const debt = useAppSelector((state) => findById(state.plan.debts, debtId));
  if (!debt) return null;
  return (
    <ListRow
      isSentence
      {...DEBT_EVENT_STYLES[event.type]}
      title={describeDebtEvent(t, event, debt)}
      onPress={() => navigation.navigate('DebtEventEditor', { debtId, eventId, scenarioId })}
    />
  );
}
