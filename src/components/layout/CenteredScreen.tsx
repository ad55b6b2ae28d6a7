import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const VERTICAL_PADDING = 8;

interface CenteredScreenProps {
  /** True if a header above this view already covers the status bar. */
  hasHeader?: boolean;
  children: ReactNode;
}

/** Centres its content in the safe area, and scrolls if the content does not fit. */
export function CenteredScreen({ hasHeader, children }: CenteredScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginTop: hasHeader ? 0 : insets.top }}
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingTop: VERTICAL_PADDING,
        paddingBottom: VERTICAL_PADDING + insets.bottom,
      }}
    >
      <View className="w-full max-w-sm self-center px-4">{children}</View>
    </ScrollView>
  );
}
