import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SHADOWS } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAreOverlaysHidden } from './OverlayProvider';
import { hideToast, type ToastOptions } from './toast';

function ToastCard({ message, isError, action }: ToastOptions) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    // The side margins keep the header's buttons reachable.
    <View
      role="alert"
      className="mx-14 min-h-12 flex-row items-center gap-2 rounded-card border border-border bg-card px-3 py-0.5"
      style={SHADOWS.raised}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        tone={isError ? 'negative' : 'positive'}
      />
      <Text size={14} weight="medium" numberOfLines={4} className="shrink py-1">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          className="-mr-1"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library keeps a dismissed toast mounted off screen, where screen readers would still find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  if (useAreOverlaysHidden()) return null;
  return <Toast type="message" config={TOAST_CONFIG} topOffset={insets.top + 6} />;
}
