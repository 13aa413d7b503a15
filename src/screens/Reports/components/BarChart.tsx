import { type ChartBar, formatNumber } from '@baytill/domain';
import { scaleBand, scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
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

/** Bars with the figure of one spelled out: the tallest, until a finger picks another. */
export function BarChart({ title, bars }: { title: string; bars: readonly ChartBar[] }) {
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
            {y.ticks(3).map(tick => (
              <G key={tick}>
                <Line
                  x1={MARGIN.left}
                  x2={width}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={tick === 0 ? palette.borderStrong : palette.well}
                />
                <Text {...AXIS_TEXT} x={MARGIN.left - 6} y={y(tick) + 4} textAnchor="end">
                  {compact(tick / 10 ** currencyDigits, locale)}
                </Text>
              </G>
            ))}
            {bars.map(bar => (
              <Rect
                key={bar.label}
                x={centre(bar) - barWidth / 2}
                y={y(Math.max(0, bar.amount))}
                width={barWidth}
                height={Math.abs(y(bar.amount) - y(0))}
                rx={Math.min(5, barWidth / 3)}
                fill={bar === picked ? palette.brandDeep : palette.brandLight}
              />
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
}
