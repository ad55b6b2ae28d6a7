import Toast from 'react-native-toast-message';

const PLAIN_DURATION_MS = 2500;
const EXTENDED_DURATION_MS = 8000;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Shows a toast, replacing the current one. An open sheet or dialog covers it. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action || options.isError ? EXTENDED_DURATION_MS : PLAIN_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
