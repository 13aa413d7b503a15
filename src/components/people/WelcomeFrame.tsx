import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius } from '../../constants/metrics';
import { BRAND_GRADIENT } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { Frame, useHeaderInsets } from '../frame/Frame';
import { Scroller } from '../frame/Scroller';

/** How far the content rides up over the gradient. */
const OVERLAP = 56;

/** The frame of the screens that stand before the app. Its first child is a card. */
export function WelcomeFrame({ hero, children }: { hero: ReactNode; children: ReactNode }) {
  const { Gradient } = useDevices();
  return (
    <Frame header={null}>
      <Scroller bounces={false} contentContainerStyle={{ paddingBottom: useSafeAreaInsets().bottom }}>
        <Gradient colours={BRAND_GRADIENT} style={[styles.hero, useHeaderInsets()]}>
          {hero}
        </Gradient>
        <View style={styles.content}>{children}</View>
      </Scroller>
    </Frame>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: OVERLAP, borderBottomLeftRadius: radius.header, borderBottomRightRadius: radius.header },
  content: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    marginTop: -OVERLAP,
    padding: 16,
    gap: 8,
  },
});
