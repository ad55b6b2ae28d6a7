import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { IconName } from '../../../components/ui/Icon';
import type { BiometryType } from '../../../services/secrets';
import { useServices } from '../../../services/services';

export interface Biometry {
  isAvailable: boolean;
  /** `generic` while unavailable. */
  type: BiometryType;
  icon: IconName;
}

/** Describes the phone's biometrics, and checks again on return from the phone's settings. */
export function useBiometry(): Biometry {
  const { secrets } = useServices();
  const [type, setType] = useState<BiometryType>();
  useEffect(() => {
    const refreshType = () => void secrets.getBiometryType().then(setType);
    refreshType();
    const subscription = AppState.addEventListener('change', refreshType);
    return () => subscription.remove();
  }, [secrets]);

  return {
    isAvailable: type !== undefined,
    type: type ?? 'generic',
    icon: type === 'faceId' ? 'scan-outline' : 'finger-print-outline',
  };
}
