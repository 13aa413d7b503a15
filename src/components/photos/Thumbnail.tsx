import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Icon, Tap, Txt } from '..';
import { styles } from './styles';
import { type Shot, usePicture, useUpload } from './usePicture';

export function Thumbnail({ shot, label, onPress }: { shot: Shot; label: string; onPress(): void }) {
  const { uri, problem } = usePicture(shot);
  const upload = useUpload(shot);
  const state = upload?.label ?? (problem && 'Not here yet');
  return (
    <Tap aria-label={state ? `${label}, ${state}` : label} onPress={onPress} style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : problem ? (
        <Icon name="cloud-offline-outline" size={26} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={palette.brand} />
      )}
      {state ? (
        <View style={[styles.state, Boolean(upload?.refusal) && styles.refused]}>
          <Txt size={12} weight="semibold" tone="onBrand" align="center" maxFontSizeMultiplier={1.2}>
            {state}
          </Txt>
        </View>
      ) : null}
    </Tap>
  );
}
