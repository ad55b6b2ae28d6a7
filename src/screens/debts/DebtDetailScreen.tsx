import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppSelector } from '../../state/hooks';
import { selectViewedProjection } from '../../state/selectors/forecastSelectors';
import type { ScreenProps } from '../routes';
import { describeDebtType } from './describeDebtType';
import { listDetailRows } from './detail/listDetailRows';
import { MissingDebtScreen } from './MissingDebtScreen';

export function DebtDetailScreen({ route, navigation }: ScreenProps<'DebtDetail'>) {
  const { t } = useTranslation();
  const { debtId } = route.params;
  const projection = useAppSelector(selectViewedProjection);
  const debtProjection = projection.debts.find(({ debt }) => debt.id === debtId);
  const rows = useMemo(
    () => debtProjection && listDetailRows(t, { projection, debtProjection }),
    [t, projection, debtProjection],
  );
  if (!debtProjection) return <MissingDebtScreen />;

  const { debt } = debtProjection;
  return (
    <StackScreen
      title={debt.name}
      subtitle={describeDebtType(t, debt)}
      action={{
        icon: 'create-outline',
        label: t('debts.detail.edit'),
        onPress: () => navigation.navigate('DebtEditor', { debtId }),
      }}
    >
      <ScreenList data={rows} initialNumToRender={3} renderItem={({ item }) => item} />
    </StackScreen>
  );
}
