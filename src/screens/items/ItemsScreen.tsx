import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItemInfo } from 'react-native';
import { InputBox } from '../../components/forms/InputBox';
import { ScreenList } from '../../components/layout/screenContent';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { ITEM_KINDS, type Item } from '../../domain/records';
import { listEntries } from '../../engine/items/itemEntries';
import { useAppSelector } from '../../state/hooks';
import { selectViewedProjection } from '../../state/selectors/forecastSelectors';
import { TabScreen } from '../shared/TabScreen';
import { ViewedScenarioPicker } from '../shared/viewSelection/viewPickers';
import { AccountHeading } from './components/AccountHeading';
import { DebtPaymentRow } from './components/DebtPaymentRow';
import { ItemRow } from './components/ItemRow';
import { ItemsEmptyState } from './components/ItemsEmptyState';
import { MonthlyTotals } from './components/MonthlyTotals';
import { listRows, type ItemsRow } from './listRows';

function renderRow({ item: row }: ListRenderItemInfo<ItemsRow>) {
  if (row.type === 'account') return <AccountHeading account={row.record} />;
  if (row.type === 'debtPayment') return <DebtPaymentRow {...row} />;
  return <ItemRow item={row.record} state={row.status.state} {...row.status.next} />;
}

export function ItemsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projection = useAppSelector(selectViewedProjection);
  const { plan } = projection;
  const entries = useMemo(() => listEntries(projection), [projection]);
  const [kind, setKind] = useState<Item['kind']>('recurring');
  // Undefined while the search box is closed.
  const [searchText, setSearchText] = useState<string>();
  const query = useDeferredValue(searchText?.trim() ?? '');
  const rows = useMemo(
    () => listRows(plan, entries, { kind, query }),
    [plan, entries, kind, query],
  );
  const isSearching = searchText !== undefined;

  const headerButtons = (
    <>
      <IconButton
        icon="add"
        label={t('items.editor.newTitle')}
        onPress={() => navigation.navigate('ItemEditor', { initialFields: { kind } })}
      />
      <IconButton
        icon={isSearching ? 'close' : 'search-outline'}
        label={t(isSearching ? 'items.list.closeSearch' : 'items.list.search')}
        onPress={() => setSearchText(isSearching ? undefined : '')}
      />
    </>
  );
  const filterControl = isSearching ? (
    <InputBox
      label={t('items.list.search')}
      placeholder={t('items.list.searchPlaceholder')}
      prefix={<Icon name="search-outline" />}
      autoFocus
      autoCorrect={false}
      returnKeyType="search"
      value={searchText}
      onChangeText={setSearchText}
    />
  ) : (
    <SegmentedControl
      label={t('items.list.kind')}
      options={ITEM_KINDS.map((value) => ({ value, label: t(`items.list.kinds.${value}`) }))}
      value={kind}
      onChange={setKind}
    />
  );
  return (
    <TabScreen
      title={t('common.tabs.Items')}
      headerAction={(entries.length > 0 || isSearching) && headerButtons}
    >
      {plan.accounts.length > 0 && <View className="px-4 pt-1">{filterControl}</View>}
      <ScreenList
        key={kind}
        data={rows}
        keyExtractor={(row) => row.record.id}
        renderItem={renderRow}
        ListHeaderComponent={
          <View className="gap-3">
            {plan.scenarios.length > 0 && <ViewedScenarioPicker />}
            {kind === 'recurring' && !isSearching && rows.length > 0 && (
              <MonthlyTotals projection={projection} />
            )}
          </View>
        }
        ListEmptyComponent={<ItemsEmptyState kind={kind} hasQuery={query !== ''} />}
      />
    </TabScreen>
  );
}
