import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../../components/ui/ListRow';
import type { Money } from '../../../domain/money';
import type { DebtEvent } from '../../../domain/records';
import { useFormat } from '../../../i18n/format';
import { getLongRunProjection } from '../../../state/selectors/debtSelectors';
import { DEBT_EVENT_STYLES } from '../../shared/debts/describeDebtEvent';
import type { DebtViewProps } from '../debtViewProps';
import { describeEventStatus } from './describeEventStatus';

export function DebtEventRow({
  projection,
  debtProjection,
  event,
}: DebtViewProps & { event: DebtEvent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const longRun = getLongRunProjection(projection, debtProjection.debt);
  const overLimitProps: Partial<ListRowProps> = {
    icon: 'alert-circle-outline',
    valueTone: 'negative',
    valueCaption: t('debts.events.overLimit'),
  };
  return (
    <ListRow
      {...DEBT_EVENT_STYLES[event.type]}
      title={event.note ?? t(`debts.events.types.${event.type}`)}
      subtitle={describeEventStatus(t, event, projection.plan, longRun)}
      value={useFormat().formatMoney(event.amount)}
      valueCaption={event.repeatMonthly ? t('debts.events.eachMonth') : undefined}
      {...(longRun.overLimitPurchaseIds.has(event.id) && overLimitProps)}
      onPress={() =>
        navigation.navigate('DebtEventEditor', { debtId: event.debtId, eventId: event.id })
      }
    />
  );
}

/** The first entry of the credit limit history. */
export function OpeningLimitRow({ limit }: { limit: Money }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...DEBT_EVENT_STYLES.limit_change}
      tone="neutral"
      title={t('debts.events.openingLimit')}
      value={useFormat().formatMoney(limit)}
    />
  );
}
