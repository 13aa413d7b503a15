import { AccessibilityInfo } from 'react-native';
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

let offersAction = false;

function show(type: 'success' | 'error', message: string, action: ToastAction | undefined, visibilityTime: number) {
  offersAction = action !== undefined;
  // `show` leaves the last toast's timer running until the next render, and that timer would hide this one.
  Toast.hide();
  // News keeps clear of the work. An action comes within reach of a thumb.
  Toast.show({ type, position: action ? 'bottom' : 'top', text1: message, props: { action }, visibilityTime });
  // A phone's screen reader says nothing of a view that appears.
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string, action?: ToastAction) => show('success', message, action, action ? 6000 : 2500),
  problem: (error: unknown, action?: ToastAction) => show('error', messageOf(error), action, 5000),
  /** An action such as Undo belongs to the screen that offered it. */
  withdrawAction: () => offersAction && Toast.hide(),
};
