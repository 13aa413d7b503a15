import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, radius, shadows } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { layout } from '../../styles/layout';
import { IconButton } from '../basics/IconButton';
import { Txt } from '../basics/Txt';
import { Scroller } from '../frame/Scroller';
import { useIsWide } from '../frame/useIsWide';
import { Cover } from './Cover';

export interface DialogProps {
  title: string;
  /** Called by the cross, the backdrop and Android's back button. */
  onClose(): unknown;
  children?: ReactNode;
  /** Buttons in a row. Give each `layout.fill`. */
  footer?: ReactNode;
  /** False for a list, which scrolls by itself and gets a fixed height. */
  scroll?: boolean;
}

/** A sheet on a phone and a centred box on a tablet. It shows for as long as it is rendered. */
export function Dialog({ title, onClose, children, footer, scroll = true }: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <Cover onClose={onClose}>
      <View style={[styles.backdrop, wide && styles.centred, { paddingTop: top + GUTTER }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, wide ? styles.box : { paddingBottom: bottom }, !scroll && styles.tall]}
        >
          <View style={styles.head}>
            <Txt role="heading" size={20} weight="bold" numberOfLines={2} style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {scroll ? (
            <Scroller style={styles.scroller} contentContainerStyle={styles.content}>
              {children}
            </Scroller>
          ) : (
            <View style={[layout.fill, styles.content]}>{children}</View>
          )}
          {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
        </View>
      </View>
    </Cover>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: palette.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  box: { maxWidth: 500, marginBottom: GUTTER, borderRadius: radius.header },
  tall: { height: 620 },
  head: {
    paddingLeft: 20,
    paddingRight: 10,
    paddingTop: 14,
    paddingBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: 20, paddingBottom: GUTTER, gap: 12 },
  footer: { flexDirection: 'row', gap: 10, paddingTop: 12, borderTopWidth: 1, borderColor: palette.border },
});
