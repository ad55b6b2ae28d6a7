import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScreenList, ScreenScroll } from '../../components/layout/screenContent';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../state/hooks';
import { selectViewedProjection } from '../../state/selectors/forecastSelectors';
import { TabScreen } from '../shared/TabScreen';
import { DebtCard } from './list/DebtCard';
import { DebtsHeader } from './list/DebtsHeader';

export function DebtsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projection = useAppSelector(selectViewedProjection);
  const addAction: ButtonProps = {
    icon: 'add',
    label: t('debts.add'),
    onPress: () => navigation.navigate('DebtEditor', {}),
  };

  return (
    <TabScreen title={t('common.tabs.Debts')}>
      {projection.debts.length === 0 ? (
        <ScreenScroll>
          <EmptyState
            icon="card-outline"
            title={t('debts.emptyTitle')}
            message={t('debts.emptyMessage')}
            action={addAction}
          />
        </ScreenScroll>
      ) : (
        <ScreenList
          data={projection.debts}
          initialNumToRender={3}
          keyExtractor={({ debt }) => debt.id}
          renderItem={({ item }) => <DebtCard projection={projection} debtProjection={item} />}
          ListHeaderComponent={<DebtsHeader projection={projection} />}
          ListFooterComponent={<Button {...addAction} variant="tonal" className="mt-1" />}
        />
      )}
    </TabScreen>
  );
}
