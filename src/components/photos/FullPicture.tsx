import { useState } from 'react';
import { ActivityIndicator, type GestureResponderEvent, Image, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Icon, Txt } from '..';
import { styles } from './styles';
import { type Shot, usePicture } from './usePicture';

const ZOOM = 2.5;
/** How far a finger moves before it has not tapped, and before it has swiped. */
const [TAP, SWIPE] = [8, 60];
const CENTRED = { x: 0, y: 0 };

const within = (reach: number, value: number) => Math.max(-reach, Math.min(reach, value));

/** A tap zooms in on its spot, and out again. A drag pans a zoomed picture, and otherwise turns to the next. */
export function FullPicture({ shot, onSwipe }: { shot: Shot; onSwipe(step: number): void }) {
  const { uri, problem } = usePicture(shot);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoomedAt, setZoomedAt] = useState<typeof CENTRED>();
  const [start, setStart] = useState(CENTRED);
  const [drag, setDrag] = useState(CENTRED);
  const reach = (ZOOM - 1) / 2;
  const offset = zoomedAt
    ? { x: within(width * reach, zoomedAt.x + drag.x), y: within(height * reach, zoomedAt.y + drag.y) }
    : { x: drag.x, y: 0 };

  function release({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    setDrag(CENTRED);
    if (Math.hypot(drag.x, drag.y) < TAP) {
      const spot = { x: (width / 2 - locationX) * (ZOOM - 1), y: (height / 2 - locationY) * (ZOOM - 1) };
      setZoomedAt(zoomedAt || !uri ? undefined : spot);
    } else if (zoomedAt) {
      setZoomedAt(offset);
    } else if (Math.abs(drag.x) > SWIPE) {
      onSwipe(-Math.sign(drag.x));
    }
  }

  const transform = [{ translateX: offset.x }, { translateY: offset.y }, { scale: zoomedAt ? ZOOM : 1 }];
  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => setStart({ x: nativeEvent.pageX, y: nativeEvent.pageY })}
      onResponderMove={({ nativeEvent }) => setDrag({ x: nativeEvent.pageX - start.x, y: nativeEvent.pageY - start.y })}
      onResponderRelease={release}
      onResponderTerminate={() => setDrag(CENTRED)}
      style={styles.stage}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="none"
          style={[StyleSheet.absoluteFill, { transform }]}
        />
      ) : problem ? (
        <>
          <Icon name="cloud-offline-outline" size={40} tone="onBrand" />
          <Txt tone="onBrand" align="center">
            {problem}
          </Txt>
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" color={palette.onBrand} />
      )}
    </View>
  );
}
