import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { hideToast } from '../../components/overlays/toast';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../state/hooks';
import { flushData } from '../../state/persistence/saveData';

interface SaveFailureBannerProps {
  failureCount: number;
  onHeightChange(height: number): void;
}

/** Reports unsaved changes, and retries them on request and on leaving or reopening the app. */
export function SaveFailureBanner({ failureCount, onHeightChange }: SaveFailureBannerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  useAnnouncement(t('storage.saveFailed'), failureCount);
  // The toast of the edit says that it was saved.
  useEffect(hideToast, [failureCount]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void dispatch(flushData()));
    return () => subscription.remove();
  }, [dispatch]);

  return (
    <View
      role="alert"
      className="absolute inset-x-0 top-0 flex-row items-center gap-2 bg-danger-fill px-4 pb-1.5"
      style={{ paddingTop: insets.top + 6 }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <StatusBar barStyle="light-content" />
      <Icon name="alert-circle-outline" size={22} tone="inverse" />
      <View className="flex-1">
        <Text size={14} weight="bold" tone="inverse">
          {t('storage.saveFailed')}
        </Text>
        {failureCount > 1 && (
          <Text size={12} tone="inverse">
            {t('storage.saveFailedAgain')}
          </Text>
        )}
      </View>
      <Button
        label={t('storage.retry')}
        variant="secondary"
        onPress={() => dispatch(flushData())}
      />
    </View>
  );
}
