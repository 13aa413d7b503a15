import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/metrics';
import { palette } from '../../constants/palette';
import { Txt } from './Txt';

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Initials({ name, large }: { name: string; large?: boolean }) {
  return (
    <View aria-hidden style={[styles.disc, large && styles.large]}>
      <Txt size={large ? 20 : 14} weight="bold" tone="brand" allowFontScaling={false}>
        {initialsOf(name)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.brandTint,
  },
  large: { width: 56, height: 56, borderWidth: 2, borderColor: palette.brandRing },
});
