import type { DisplaySale } from '@baytill/domain';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Txt, useIsWide } from '../../../components';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

/** How many characters fit at each size of the headline. */
const FITS = { huge: 8, large: 11 };

export function Sums({ sale: { sums, headline }, style }: { sale: DisplaySale; style: StyleProp<ViewStyle> }) {
  const wide = useIsWide();
  const size = wide ? 24 : 18;
  const { length } = headline.amount;
  return (
    <View style={[styles.sums, style]}>
      {sums.map(({ label, amount }, index) => (
        <View key={index} accessible style={layout.spread}>
          <Txt size={size} tone="slate" style={layout.fill}>
            {label}
          </Txt>
          <Txt size={size} tone="slate" figures>
            {amount}
          </Txt>
        </View>
      ))}
      <View accessible aria-live="polite" style={styles.headline}>
        <Txt size={size} weight="semibold" align="right">
          {headline.label}
        </Txt>
        <Txt
          size={length <= FITS.large ? 40 : 28}
          weight="bold"
          align="right"
          figures
          style={wide && length <= FITS.huge && styles.huge}
        >
          {headline.amount}
        </Txt>
      </View>
    </View>
  );
}
