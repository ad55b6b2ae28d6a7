import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../../components/ui/AppMark';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';

export function FirstRun() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <View className="items-center gap-2 px-2 py-2">
        <AppMark size={96} />
        <Text role="heading" size={24} weight="bold" className="mt-1 text-center">
          {t('forecast.firstRun.title')}
        </Text>
        <Text tone="secondary" className="text-center">
          {t('forecast.firstRun.message')}
        </Text>
      </View>
      <Card className="gap-1 px-4 py-3">
        <ListRow
          isFlat
          icon="information-circle-outline"
          tone="transfer"
          title={t('forecast.firstRun.disclaimerTitle')}
          subtitle={t('common.disclaimer')}
        />
        <ListRow
          isFlat
          icon="lock-closed-outline"
          title={t('forecast.firstRun.privacyTitle')}
          subtitle={t('forecast.firstRun.privacyMessage')}
        />
      </Card>
      <Button
        icon="add"
        label={t('forecast.firstRun.addAccount')}
        onPress={() => navigation.navigate('AccountEditor', {})}
      />
      <Button
        variant="text"
        label={t('forecast.firstRun.importCsv')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
