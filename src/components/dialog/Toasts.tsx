import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, radius, shadows, TARGET } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { Icon } from '../basics/Icon';
import { Tap } from '../basics/Tap';
import type { ToastAction } from '../basics/toast';
import { Txt } from '../basics/Txt';

function drawToast({ type, text1, props: { action }, isVisible, hide }: ToastConfigParams<{ action?: ToastAction }>) {
  const act = () => {
    hide();
    return action?.onPress();
  };
  return (
    isVisible && (
      <View role="alert" style={[layout.row, styles.toast, !action && styles.untouchable]}>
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

const LOOKS = { success: drawToast, error: drawToast };

/** At the top it covers only the title. At the bottom it floats above the pinned actions and the tabs. */
export function Toasts() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LOOKS} avoidKeyboard={false} topOffset={top + 6} bottomOffset={bottom + 152} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 480,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    borderRadius: radius.button,
    backgroundColor: palette.ink,
    boxShadow: shadows.floating,
  },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { minHeight: TARGET, paddingLeft: 8, justifyContent: 'center' },
  actionLabel: { color: palette.accent },
});
