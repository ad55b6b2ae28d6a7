import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** A rejection handler that swallows the document dialog's cancellation, and rethrows the rest. */
export function ignoreCancellation(error: unknown): undefined {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
  throw error;
}
