import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { AppMark } from '../../components/ui/AppMark';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLockMode } from '../../state/selectors/lockSelectors';
import { appUnlocked } from '../../state/slices/lockSlice';
import { useThemeScheme } from '../../theme/theme';
import { EraseButton } from '../recovery/EraseButton';
import { CurrentPinEntry } from './components/CurrentPinEntry';
import { useIsTallScreen } from './components/Keypad';
import { useBiometricUnlock } from './hooks/useBiometricUnlock';
import { useBiometry } from './hooks/useBiometry';

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBiometric = useAppSelector(selectLockMode) === 'biometric';
  const biometry = useBiometry();
  const { isUnavailable, retryPrompt } = useBiometricUnlock(isBiometric);
  const name = t(`lock.biometry.${biometry.type}.name`);
  const biometricKey = {
    label: t(`lock.biometry.${biometry.type}.unlock`),
    icon: biometry.icon,
    caption: biometry.type === 'faceId' ? name : undefined,
    onPress: retryPrompt,
  };

  return (
    <CenteredScreen>
      {/* Overrides the light status bar of a hidden screen's gradient header. */}
      <StatusBar barStyle={useThemeScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <View className="items-center gap-3">
        <AppMark size={useIsTallScreen() ? 72 : 56} />
        <CurrentPinEntry
          title={t('lock.screen.title')}
          hint={
            isUnavailable ? t('lock.screen.biometricUnavailable', { name }) : t('lock.screen.hint')
          }
          auxiliaryKey={isBiometric && biometry.isAvailable ? biometricKey : undefined}
          onVerified={() => dispatch(appUnlocked())}
        />
        <EraseButton
          label={t('lock.screen.forgotPin')}
          variant="text"
          title={t('lock.screen.forgotTitle')}
          message={t('lock.screen.forgotMessage')}
        />
      </View>
    </CenteredScreen>
  );
}
