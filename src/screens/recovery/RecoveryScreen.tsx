import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { CenteredScreen } from '../../components/layout/CenteredScreen';
import { EmptyState } from '../../components/ui/EmptyState';

/** A full-screen explanation of a fault. `children` are its actions. */
export function RecoveryScreen({ children, ...explanation }: ComponentProps<typeof EmptyState>) {
  return (
    <CenteredScreen>
      <EmptyState {...explanation}>
        <View className="mt-3 gap-2 self-stretch">{children}</View>
      </EmptyState>
    </CenteredScreen>
  );
}
