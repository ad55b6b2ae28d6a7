import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/ui/AppMark';

/** Continues the native launch screen while the data loads. */
export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('storage.loading')}
      className="flex-1 items-center justify-center"
    >
      <AppMark size={96} />
    </View>
  );
}
