import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { BottomClearanceContext } from './screenContent';

export interface StackScreenProps extends Omit<StackHeaderProps, 'onBack'> {
  /** Actions pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A `ScreenScroll` or `ScreenList`, and any overlays. */
  children: ReactNode;
}

function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}

/** The frame of an editor or detail screen. */
export function StackScreen({ footer, children, ...header }: StackScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    // The window is edge to edge, so neither platform resizes it for the keyboard. The keyboard
    // covers the bottom inset, which the content already reserves.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <LightStatusBar />
      <StackHeader {...header} onBack={navigation.goBack} />
      <BottomClearanceContext value={footer ? 0 : insets.bottom}>
        <View className="flex-1">{children}</View>
      </BottomClearanceContext>
      {footer ? (
        <View
          className="gap-2 border-t border-border bg-card px-4 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
