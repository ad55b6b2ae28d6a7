import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { FIXED_COLORS, MOTION_DURATION_MS, type Tone } from '../../theme/tokens';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';
import { useIsPresented } from './OverlayProvider';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons above the cancel button. The owner unmounts the dialog when one is pressed. */
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

/** A centred dialog that is open while it is mounted. The rules of `Sheet` apply to its children. */
export function Dialog(props: DialogProps) {
  const { title, message, icon, tone, actions, cancelLabel, onCancel, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!useIsPresented()) return null;

  return (
    <Modal
      isVisible
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={MOTION_DURATION_MS}
      backdropTransitionInTiming={MOTION_DURATION_MS}
      backdropColor={FIXED_COLORS.scrim}
      backdropOpacity={1}
      statusBarTranslucent
      onBackdropPress={onCancel}
      onBackButtonPress={onCancel}
      style={{ margin: 24, marginTop: insets.top + 16, marginBottom: insets.bottom + 16 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + 32}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'center' }}
      >
        <ThemeScope
          className="w-full max-w-sm shrink self-center rounded-card bg-card"
          onAccessibilityEscape={onCancel}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 p-5">
              <View className="items-center gap-2">
                {icon && <IconCircle icon={icon} tone={tone} size={52} />}
                <Text
                  role="heading"
                  size={18}
                  weight="bold"
                  numberOfLines={4}
                  className="text-center"
                >
                  {title}
                </Text>
                {message !== undefined && (
                  <Text size={14} tone="secondary" className="text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
              <View className="mt-1 gap-2">
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={onCancel}
                />
              </View>
            </View>
          </ScrollView>
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}
