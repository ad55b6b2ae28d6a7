import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import type { Day } from '../../../domain/day';
import { findById } from '../../../domain/plan';
import type { Item } from '../../../domain/records';
import type { ItemStatus } from '../../../engine/items/itemStatus';
import type { Occurrence } from '../../../engine/schedule/occurrences';
import { useFormat } from '../../../i18n/format';
import { useAppSelector } from '../../../state/hooks';
import { selectToday } from '../../../state/selectors/planSelectors';
import { getItemFlow, ITEM_FLOW_STYLES } from '../../shared/items/itemFlow';
import { useScenarioName } from '../../shared/scenarioName';
import { useCategoryLookup } from '../../shared/categories/useCategoryLookup';
import { describeSchedule } from '../describeSchedule';

/** The fields of the next occurrence are separate props, so that `memo` compares them by value. */
interface ItemRowProps extends Partial<Occurrence> {
  item: Item;
  state: ItemStatus['state'];
}

function describeStatus(
  t: TFunction,
  { item, state, date = item.start }: ItemRowProps,
  today: Day,
) {
  if (state === 'due' && date === today) return t('items.status.today');
  if (item.scheduleUnit !== undefined || state === 'resumes' || state === 'settled') {
    return t(`items.status.${state}`, { date });
  }
  return t(`items.status.once.${state}`, { date });
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { item, date, expected = item.expected } = props;
  const { low = item.low ?? expected, high = item.high ?? expected } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const scenarioName = useScenarioName(item.scenarioId);
  const destination = useAppSelector(({ plan }) => findById(plan.accounts, item.toAccountId)?.name);
  const category = useCategoryLookup()(item.categoryId);
  const flow = getItemFlow(item);
  const isDue = date !== undefined;
  const showsCategory = item.categoryId !== undefined && flow !== 'transfer';
  const tone = isDue ? ITEM_FLOW_STYLES[flow].tone : 'neutral';
  const details = [
    scenarioName && t('items.scope.onlyIn', { name: scenarioName }),
    destination && t('items.list.toAccount', { name: destination }),
    item.scheduleUnit && describeSchedule(t, format, item),
    low !== high && t('items.list.range', { low, high }),
  ].filter(Boolean);

  return (
    <ListRow
      icon={showsCategory ? category.icon : ITEM_FLOW_STYLES[flow].icon}
      color={showsCategory && isDue ? category.color : undefined}
      tone={tone}
      title={item.name}
      subtitle={details.join('\n') || undefined}
      value={
        flow === 'transfer'
          ? format.formatMoney(expected)
          : format.formatSignedMoney(flow === 'income' ? expected : -expected)
      }
      valueTone={tone}
      valueCaption={describeStatus(t, props, today)}
      onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
    />
  );
});
