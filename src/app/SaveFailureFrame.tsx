import { useMemo, useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveFailureBanner } from '../screens/recovery/SaveFailureBanner';
import { useAppSelector } from '../state/hooks';

/**
 * Shows the banner of a failed save, and extends the top safe area inset of `children` to clear
 * it. Moving them down instead would offset every KeyboardAvoidingView by the banner's height.
 */
export function SaveFailureFrame({ children }: { children: ReactNode }) {
  const failureCount = useAppSelector((state) => state.storage.saveFailureCount);
  const [bannerHeight, setBannerHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const top = Math.max(insets.top, failureCount > 0 ? bannerHeight : 0);
  const contentInsets = useMemo(() => ({ ...insets, top }), [insets, top]);

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {failureCount > 0 && (
        <SaveFailureBanner failureCount={failureCount} onHeightChange={setBannerHeight} />
      )}
    </>
  );
}
