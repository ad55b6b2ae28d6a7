import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picker } from '../../../components/overlays/Picker';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectViewedAccount, selectViewedScenario } from '../../../state/selectors/viewSelectors';
import { viewChanged } from '../../../state/slices/viewSlice';
import { useAccountOptions, useScenarioOptions } from '../useRecordOptions';

function ViewedAccountPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Picker
      label={t('common.account')}
      variant="filter"
      icon="wallet-outline"
      options={[{ value: undefined, label: t('common.allAccounts') }, ...useAccountOptions()]}
      value={useAppSelector(selectViewedAccount)?.id}
      onChange={(accountId) => dispatch(viewChanged({ accountId }))}
      action={{ label: t('common.manageAccounts'), onPress: () => navigation.navigate('Accounts') }}
    />
  );
}

export function ViewedScenarioPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const scenario = useAppSelector(selectViewedScenario);
  return (
    <Picker
      label={t('common.scenario')}
      variant={scenario ? 'scenarioFilter' : 'filter'}
      icon="git-branch-outline"
      options={useScenarioOptions()}
      value={scenario?.id}
      onChange={(scenarioId) => dispatch(viewChanged({ scenarioId }))}
      action={{
        label: t('common.manageScenarios'),
        onPress: () => navigation.navigate('Scenarios'),
      }}
    />
  );
}

/** The account and scenario pickers. They are pinned, so they share one row at any text size. */
export function ViewPickers() {
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <ViewedAccountPicker />
      </View>
      <View className="flex-1">
        <ViewedScenarioPicker />
      </View>
    </View>
  );
}
