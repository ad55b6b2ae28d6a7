import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/overlays/Sheet';
import { QuickAction } from '../../components/ui/QuickAction';
import { NewItemActions } from '../shared/NewItemActions';

/** The sheet behind the floating "+". */
export function AddMenu({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEditor(route: 'BudgetEditor' | 'DebtEditor') {
    onClose();
    navigation.navigate(route, {});
  }

  return (
    <Sheet title={t('common.add')} onClose={onClose}>
      <View className="flex-row">
        <NewItemActions onNavigate={onClose} />
        <QuickAction
          icon="pie-chart-outline"
          tone="scenario"
          label={t('common.budget')}
          onPress={() => openEditor('BudgetEditor')}
        />
        <QuickAction
          icon="card-outline"
          tone="warning"
          label={t('common.debt')}
          onPress={() => openEditor('DebtEditor')}
        />
      </View>
    </Sheet>
  );
}
