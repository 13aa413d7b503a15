import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, radius, shadows, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import type { ToastAction } from '../basics/toast';
import { Txt } from '../basics/Txt';

type ToastParams = ToastConfigParams<{ action?: ToastAction }>;

const WIDEST = 480;
/** The bar's buttons, at either end. A short toast fills the gap, so that no half of a title shows. */
const BAR_BUTTONS = 120;

function Bubble({ type, text1, props: { action }, isVisible, hide }: ToastParams) {
  const minWidth = Math.min(WIDEST, useWindowDimensions().width - BAR_BUTTONS);
  const act = () => {
    hide();
    return action?.onPress();
  };
  return (
    isVisible && (
      <View role="alert" style={[layout.row, styles.toast, { minWidth }, !action && styles.untouchable]}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} tone="onBrand" />
        <Txt size={14} weight="medium" tone="onBrand" style={styles.message}>
          {text1}
        </Txt>
        {action && (
          <Tap onPress={act} style={styles.action}>
            <Txt size={14} weight="bold" style={styles.actionLabel}>
              {action.label}
            </Txt>
          </Tap>
        )}
      </View>
    )
  );
}

const drawToast = (params: ToastParams) => <Bubble {...params} />;
const LOOKS = { success: drawToast, error: drawToast };

/** At the top it covers only the title. At the bottom it floats above the pinned actions and the tabs. */
export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LOOKS} avoidKeyboard={false} topOffset={top + 6} bottomOffset={bottom + 152} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: WIDEST,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    borderRadius: radius.button,
    backgroundColor: palette.ink,
    boxShadow: shadows.floating,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  action: { minHeight: TARGET, paddingLeft: 8, justifyContent: 'center' },
  actionLabel: { color: palette.accent },
});
