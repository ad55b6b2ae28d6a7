import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import type { DebtPaymentEntry } from '../../../engine/items/itemEntries';
import { useFormat } from '../../../i18n/format';

/** Shows that a debt's payment is already in the forecast, so that nobody adds it as an item. */
export const DebtPaymentRow = memo(function DebtPaymentRow(props: DebtPaymentEntry) {
  const { record, date, amount } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="card-outline"
      tone="negative"
      title={record.name}
      subtitle={t('items.list.debtPayment')}
      value={useFormat().formatMoney(-amount)}
      valueTone="negative"
      valueCaption={t('items.status.due', { date })}
      onPress={() => navigation.navigate('DebtDetail', { debtId: record.id })}
    />
  );
});
