import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QuickAction } from '../../../components/ui/QuickAction';
import type { Item } from '../../../domain/records';
import { ITEM_FLOWS, ITEM_FLOW_STYLES, type ItemFlow } from './itemFlow';

const INITIAL_FIELDS: Record<ItemFlow, Partial<Item>> = {
  income: { direction: 'in' },
  expense: { direction: 'out' },
  transfer: { kind: 'transfer' },
};

/** The Income, Expense and Transfer quick actions, for a `flex-row` parent. */
export function NewItemActions({ onNavigate }: { onNavigate?(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return ITEM_FLOWS.map((flow) => (
    <QuickAction
      key={flow}
      {...ITEM_FLOW_STYLES[flow]}
      label={t(`common.flow.${flow}`)}
      onPress={() => {
        onNavigate?.();
        navigation.navigate('ItemEditor', { initialFields: INITIAL_FIELDS[flow] });
      }}
    />
  ));
}
