import { type ChartBar, formatNumber } from '@baytill/domain';
import { scaleBand, scaleLinear } from 'd3-scale';
import { memo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { Txt } from '../../../components';
import { fonts } from '../../../constants/metrics';
import { palette } from '../../../constants/palette';
import { useMoney, useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

const HEIGHT = 164;
const MARGIN = { top: 8, right: 8, bottom: 24, left: 40 };
const WIDEST_BAR = 44;
const LETTER_WIDTH = 7;
const AXIS_TEXT = { fontSize: 12, fontFamily: fonts.medium, fill: palette.muted };

/** "1.5k". Hermes has no compact notation. */
function compact(value: number, locale: string): string {
  const power = Math.min(3, Math.max(0, Math.floor(Math.log10(Math.abs(value)) / 3)));
  return formatNumber(value / 1000 ** power, locale) + ['', 'k', 'M', 'B'][power];
}

/** As part of a path. On a phone, a shape for each bar would be a view for each. */
function roundedBox(left: number, top: number, width: number, height: number): string {
  const r = Math.min(5, width / 3, height / 2);
  const corner = (x: number, y: number) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return r > 0
    ? `M${left + r} ${top}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
    : '';
}

/** Bars with the figure of one spelled out: the tallest, until a finger picks another. */
export const BarChart = memo(({ title, bars }: { title: string; bars: readonly ChartBar[] }) => {
  const { locale, currencyDigits } = useShop();
  const money = useMoney();
  const amounts = bars.map(bar => bar.amount);
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<string>();
  const picked = bars.find(bar => bar.label === touched) ?? bars[amounts.indexOf(Math.max(...amounts))]!;

  const x = scaleBand(
    bars.map(bar => bar.label),
    [MARGIN.left, Math.max(MARGIN.left, width - MARGIN.right)],
  );
  const y = scaleLinear([Math.min(0, ...amounts), Math.max(1, ...amounts)], [HEIGHT - MARGIN.bottom, MARGIN.top]).nice(
    3,
  );
  const centre = (bar: ChartBar) => x(bar.label)! + x.step() / 2;
  const barWidth = Math.min(WIDEST_BAR, 0.7 * x.step());
  const tickWidth = LETTER_WIDTH * (2 + Math.max(...bars.map(bar => bar.tick.length)));
  const hasTick = (bar: ChartBar, index: number) =>
    index % Math.ceil(tickWidth / x.step()) === 0 && centre(bar) + (LETTER_WIDTH * bar.tick.length) / 2 <= width;
  const ruleAt = (amount: number) => `M${MARGIN.left} ${y(amount)}H${width}`;
  const outline = (bar: ChartBar) =>
    roundedBox(centre(bar) - barWidth / 2, y(Math.max(0, bar.amount)), barWidth, Math.abs(y(bar.amount) - y(0)));

  function touch({ nativeEvent }: GestureResponderEvent) {
    setTouched(bars[Math.floor((nativeEvent.locationX - MARGIN.left) / x.step())]?.label);
  }

  return (
    <>
      <View style={layout.spread}>
        <Txt size={12} tone="muted">
          {title}
        </Txt>
        <Txt size={12} weight="semibold" tone="brand" align="right" figures style={layout.shrink}>
          {picked.label} · {money(picked.amount)}
        </Txt>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${bars.flatMap(bar => (bar.amount ? `${bar.label}: ${money(bar.amount)}` : [])).join(', ')}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <View style={styles.untouchable}>
          <Svg width="100%" height={HEIGHT}>
            <Path d={y.ticks(3).map(ruleAt).join('')} stroke={palette.well} />
            <Path d={ruleAt(0)} stroke={palette.borderStrong} />
            <Path d={bars.map(outline).join('')} fill={palette.brandLight} />
            <Path d={outline(picked)} fill={palette.brandDeep} />
            {y.ticks(3).map((tick, place) => (
              <Text key={place} {...AXIS_TEXT} x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
                {compact(tick / 10 ** currencyDigits, locale)}
              </Text>
            ))}
            {bars.filter(hasTick).map(bar => (
              <Text key={bar.label} {...AXIS_TEXT} x={centre(bar)} y={HEIGHT - 5} textAnchor="middle">
                {bar.tick}
              </Text>
            ))}
          </Svg>
        </View>
      </View>
    </>
  );
});
