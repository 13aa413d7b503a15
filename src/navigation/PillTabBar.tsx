import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, Tap, Txt } from '../components';
import { useKeyboardIsUp } from '../components/frame/keyboard';
import { UnfinishedPayments } from '../components/payments/UnfinishedPayments';
import { shadows } from '../constants/metrics';
import { BRAND_GRADIENT, palette } from '../constants/palette';
import { useDevices } from '../devices/useDevices';
import type { TabRoutes } from '../types/routes';
import { TABS } from './tabs';

// Four labels must fit side by side on the narrowest phone.
const MOST_TEXT_SCALE = 1.15;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { Gradient } = useDevices();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }, useKeyboardIsUp() && styles.away]}>
      <UnfinishedPayments />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, icon } = TABS[route.name as keyof TabRoutes];
          const active = index === state.index;
          return (
            <Tap
              key={route.key}
              role="tab"
              aria-selected={active}
              aria-label={label}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, active && styles.lifted]}
            >
              {active ? (
                <Gradient colours={BRAND_GRADIENT} style={styles.pill}>
                  <Icon name={icon} size={22} tone="onBrand" />
                  <Txt size={14} weight="bold" tone="onBrand" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                    {label}
                  </Txt>
                </Gradient>
              ) : (
                <>
                  <Icon name={icon} size={22} />
                  <Txt size={12} tone="muted" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
                    {label}
                  </Txt>
                </>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  away: { display: 'none' },
  tabs: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    paddingVertical: 9,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  tab: { minWidth: 52, minHeight: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  lifted: { backgroundColor: palette.brand, boxShadow: shadows.button },
  pill: { height: 46, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: 12 },
});
