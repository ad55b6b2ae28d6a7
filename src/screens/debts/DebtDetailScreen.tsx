import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../components/layout/screenContent';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppSelector } from '../../state/hooks';
import { selectViewedDebt } from '../../state/selectors/debtSelectors';
import { selectViewedProjection } from '../../state/selectors/forecastSelectors';
import type { ScreenProps } from '../routes';
import { describeDebtType } from './describeDebtType';
import { listDetailRows } from './detail/listDetailRows';
import { MissingDebtScreen } from './MissingDebtScreen';

export function DebtDetailScreen({ route, navigation }: ScreenProps<'DebtDetail'>) {
  const { t } = useTranslation();
  const { debtId } = route.params;
  const projection = useAppSelector(selectViewedProjection);
  const debtProjection = useAppSelector((state) => selectViewedDebt(state, debtId));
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
      <ScreenList
        data={listDetailRows(t, { projection, debtProjection })}
        initialNumToRender={3}
        renderItem={({ item }) => item}
      />
    </StackScreen>
  );
}
