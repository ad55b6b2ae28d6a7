import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { QuickAction } from '../../../components/ui/QuickAction';
import { NewItemActions } from '../../shared/items/NewItemActions';

export function QuickActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="flex-row p-3">
      <NewItemActions />
      <QuickAction
        icon="git-branch-outline"
        tone="scenario"
        label={t('forecast.whatIf')}
        onPress={() => navigation.navigate('Scenarios')}
      />
      <QuickAction
        icon="pricetag-outline"
        tone="warning"
        label={t('answers.afford.action')}
        accessibilityLabel={t('answers.afford.title')}
        onPress={() => navigation.navigate('CanIAfford')}
      />
    </Card>
  );
}
