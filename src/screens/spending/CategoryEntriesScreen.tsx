import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { Card } from '../../components/ui/Card';
import { FittedText } from '../../components/ui/FittedText';
import { Text } from '../../components/ui/Text';
import type { CategorySpending } from '../../engine/budgets/spending';
import { useFormat } from '../../i18n/format';
import { useAppSelector } from '../../state/hooks';
import { selectSpending } from '../../state/selectors/spendingSelectors';
import type { ScreenProps } from '../routes';
import { describeDayRange } from '../../i18n/describeDayRange';
import { useCategoryLookup } from '../shared/categories/useCategoryLookup';
import { SpendRow } from '../spends/SpendRow';
import { SpendSheet, type SpendSheetTarget } from '../spends/SpendSheet';
import { ItemEntryRow } from './components/ItemEntryRow';
import { NoSpending } from './components/NoSpending';

function CategoryTotal({ total, percent, entries }: CategorySpending) {
  const { t } = useTranslation();
  return (
    <Card className="mb-1 items-center p-4">
      <FittedText capacity={16} size={30} weight="bold">
        {useFormat().formatMoney(total)}
      </FittedText>
      <Text size={13} tone="secondary" className="text-center">
        {t('spending.categorySummary', { count: entries.length, percent })}
      </Text>
    </Card>
  );
}

/** The entries behind one category's total in Spending. */
export function CategoryEntriesScreen({ route }: ScreenProps<'CategoryEntries'>) {
  const { t } = useTranslation();
  const { categoryId, range } = route.params;
  const { name } = useCategoryLookup()(categoryId);
  const spending = useAppSelector((state) => selectSpending(state, range));
  const category = spending.categories.find((group) => group.categoryId === categoryId);
  const [spendTarget, setSpendTarget] = useState<SpendSheetTarget>();

  return (
    <StackScreen title={name} subtitle={describeDayRange(t, range)}>
      <ScreenList
        data={category?.entries}
        renderItem={({ item: entry }) =>
          entry.kind === 'spend' ? (
            <SpendRow spend={entry.source} onPress={setSpendTarget} />
          ) : (
            <ItemEntryRow {...entry} />
          )
        }
        ListHeaderComponent={category && <CategoryTotal {...category} />}
        ListEmptyComponent={<NoSpending total={spending.total} />}
      />
      {spendTarget && <SpendSheet {...spendTarget} onClose={() => setSpendTarget(undefined)} />}
    </StackScreen>
  );
}
