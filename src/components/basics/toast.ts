import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): unknown;
}

/** What to tell the user about anything that was thrown. */
export const messageOf = (error: unknown) =>
  typeof error === 'string'
    ? error
    : (error as { message?: string } | undefined)?.message || 'Something went wrong. Try again.';

export const toast = {
  done: (message: string, action?: ToastAction) =>
    Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime: action ? 6000 : 2500 }),
  problem: (error: unknown, action?: ToastAction) =>
    Toast.show({ type: 'error', text1: messageOf(error), props: { action }, visibilityTime: 5000 }),
};
