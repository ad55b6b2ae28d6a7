import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { LockScreen } from '../screens/lock/LockScreen';
import { useAppSelector } from '../state/hooks';
import { useBackgroundLock } from './useBackgroundLock';

/**
 * Shows the lock screen in place of `children` and their overlays. Once unlocked, `children` stay
 * mounted through later locks, which preserves the navigation state and unsaved forms.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useAppSelector((state) => state.lock.isLocked);
  const timeoutCount = useAppSelector((state) => state.lock.timeoutCount);
  const isMounted = useAppSelector((state) => state.lock.hasBeenUnlocked);
  const isHidden = useBackgroundLock() || isLocked;

  useEffect(() => {
    if (!isLocked || !isMounted) return;
    Keyboard.dismiss();
    // The newest handler runs first, so the hidden navigator never receives Back.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isLocked, isMounted]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        pointerEvents={isHidden ? 'none' : 'auto'}
        className={`flex-1 ${isHidden ? 'invisible' : ''}`}
      >
        <OverlayProvider isHidden={isHidden}>{isMounted && children}</OverlayProvider>
      </View>
      {isLocked && (
        <View className="absolute inset-0 bg-page">
          <OverlayProvider isHidden={false}>
            <LockScreen key={timeoutCount} />
          </OverlayProvider>
        </View>
      )}
    </>
  );
}
