import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { Item } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferencesChanged } from '../../../state/slices/preferencesSlice';
import { useNameSuggestions } from '../../shared/items/useNameSuggestions';

const MAX_SUGGESTION_COUNT = 6;

const STEPS = {
  pay: { direction: 'in', icon: 'cash-outline' },
  bills: { direction: 'out', icon: 'receipt-outline' },
} as const;

/** Returns a function that opens the editor on a new baseline item, whichever scenario is in view. */
function useAddBaselineItem() {
  const navigation = useNavigation();
  return (fields: Partial<Item>) =>
    navigation.navigate('ItemEditor', { initialFields: { ...fields, scenarioId: undefined } });
}

function ChecklistStep({ step, addedCount }: { step: keyof typeof STEPS; addedCount: number }) {
  const { t } = useTranslation();
  const addItem = useAddBaselineItem();
  const { direction, icon } = STEPS[step];
  const isDone = addedCount > 0;
  return (
    <ListRow
      isFlat
      icon={isDone ? 'checkmark' : icon}
      tone={isDone ? 'positive' : 'neutral'}
      title={t(`forecast.checklist.${step}`)}
      subtitle={
        isDone
          ? t('forecast.checklist.added', { total: addedCount })
          : t(`forecast.checklist.${step}Hint`)
      }
      onPress={() => addItem({ direction })}
    />
  );
}

function BillSuggestions() {
  const { t } = useTranslation();
  const addItem = useAddBaselineItem();
  const names = useNameSuggestions('expense');
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {names.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={t('forecast.checklist.addBill', { name })}
          onPress={() => addItem({ direction: 'out', name })}
        />
      ))}
    </View>
  );
}

/** Leads a plan that lacks pay or bills through adding them. */
export function SetupChecklist() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isDismissed = useAppSelector((state) => state.preferences.isChecklistDismissed);
  const recurringItems = useAppSelector((state) => state.plan.items).filter(
    ({ kind, scenarioId }) => kind === 'recurring' && scenarioId === undefined,
  );
  const bills = recurringItems.filter(({ direction }) => direction === 'out');
  const payCount = recurringItems.length - bills.length;
  const isComplete = payCount > 0 && bills.length > 0;
  // The first bill is seldom the last, so a checklist that is on screen stays after it.
  const [wasCompleteOnMount] = useState(isComplete);
  if (isDismissed || wasCompleteOnMount) return null;

  const dismissChecklist = () => dispatch(preferencesChanged({ isChecklistDismissed: true }));
  return (
    <Card className="gap-1 px-4 pb-3 pt-1">
      <View className="-mr-3 flex-row items-center">
        <Text role="heading" weight="bold" className="flex-1">
          {t('forecast.checklist.title')}
        </Text>
        <IconButton
          icon="close"
          label={t('forecast.checklist.dismiss')}
          onPress={dismissChecklist}
        />
      </View>
      <ChecklistStep step="pay" addedCount={payCount} />
      <ChecklistStep step="bills" addedCount={bills.length} />
      {recurringItems.length > 0 && <BillSuggestions />}
      {isComplete && (
        <Button variant="tonal" label={t('forecast.checklist.finish')} onPress={dismissChecklist} />
      )}
    </Card>
  );
}
