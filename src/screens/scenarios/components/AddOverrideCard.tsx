import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showToast } from '../../../components/overlays/toast';
import { Card } from '../../../components/ui/Card';
import { QuickAction } from '../../../components/ui/QuickAction';
import { ITEM_CHANGE_TYPES, type Item, type ItemChange } from '../../../domain/records';
import { useAppSelector } from '../../../state/hooks';
import {
  selectChangeableItems,
  selectReplaceableIncomes,
} from '../../../state/selectors/scenarioSelectors';
import { CHANGE_STYLES } from '../../items/changes/describeChange';
import { DebtChoiceSheet } from './DebtChoiceSheet';
import { ReplaceIncomeSheet } from './ReplaceIncomeSheet';

interface AddOverrideCardProps {
  scenarioId: string;
  onAddChange(type: ItemChange['type']): void;
}

export function AddOverrideCard({ scenarioId, onAddChange }: AddOverrideCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'income' | 'debt'>();
  const hasDebts = useAppSelector((state) => state.plan.debts.length > 0);
  const items = useAppSelector((state) => selectChangeableItems(state, scenarioId));
  const incomes = useAppSelector((state) => selectReplaceableIncomes(state, scenarioId));
  const sheetProps = { scenarioId, onClose: () => setOpenSheet(undefined) };

  function addItem(kind: Item['kind']) {
    navigation.navigate('ItemEditor', { initialFields: { kind, scenarioId } });
  }

  function addChange(type: ItemChange['type']) {
    if (items.length > 0) onAddChange(type);
    else showToast({ message: t('scenarios.overrides.noItems'), isError: true });
  }

  function openIncomeSheet() {
    if (incomes.length > 0) setOpenSheet('income');
    else showToast({ message: t('scenarios.overrides.noIncome'), isError: true });
  }

  return (
    <View>
      <Card title={t('scenarios.overrides.addTitle')}>
        <View className="flex-row gap-3">
          <QuickAction
            icon="repeat-outline"
            tone="scenario"
            label={t('scenarios.overrides.newItem')}
            onPress={() => addItem('recurring')}
          />
          {ITEM_CHANGE_TYPES.map((type) => (
            <QuickAction
              key={type}
              {...CHANGE_STYLES[type]}
              label={t(`items.changes.${type}.title`)}
              onPress={() => addChange(type)}
            />
          ))}
        </View>
        <View className="flex-row gap-3">
          <QuickAction
            icon="bag-handle-outline"
            tone="negative"
            label={t('scenarios.overrides.purchase')}
            onPress={() => addItem('oneoff')}
          />
          <QuickAction
            icon="briefcase-outline"
            label={t('scenarios.replaceIncome.title')}
            onPress={openIncomeSheet}
          />
          {hasDebts ? (
            <QuickAction
              icon="card-outline"
              tone="neutral"
              label={t('scenarios.overrides.debtEvent')}
              onPress={() => setOpenSheet('debt')}
            />
          ) : (
            <View className="flex-1" />
          )}
        </View>
      </Card>
      {openSheet === 'income' && <ReplaceIncomeSheet {...sheetProps} incomes={incomes} />}
      {openSheet === 'debt' && <DebtChoiceSheet {...sheetProps} />}
    </View>
  );
}
