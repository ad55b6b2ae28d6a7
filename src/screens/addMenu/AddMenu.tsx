import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { QuickAction } from '../../components/ui/QuickAction';
import { NewItemActions } from '../shared/items/NewItemActions';
import { SpendSheet, type SpendSheetTarget } from '../spends/SpendSheet';
import { LogSpendActions } from './LogSpendActions';
import { MenuSection } from './MenuSection';

/** The sheet behind the floating "+". */
export function AddMenu({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [spendTarget, setSpendTarget] = useState<SpendSheetTarget>();

  function openEditor(route: 'BudgetEditor' | 'DebtEditor') {
    onClose();
    navigation.navigate(route, {});
  }

  if (spendTarget) return <SpendSheet {...spendTarget} onClose={onClose} />;
  return (
    <Sheet title={t('common.add')} onClose={onClose}>
      <LogSpendActions onSelect={setSpendTarget} />
      <MenuSection title={t('spends.menu.planSection')}>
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
      </MenuSection>
    </Sheet>
  );
}
