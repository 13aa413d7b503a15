import { plateLabel } from '@baytill/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { Txt } from './Txt';

export const Plate = memo(({ plate, size = 16 }: { plate: string; size?: 12 | 14 | 16 | 20 | 24 }) => (
  <View style={[styles.plate, { paddingHorizontal: size * 0.6 }]}>
    <Txt size={size} weight="bold" numberOfLines={1} style={{ letterSpacing: size / 10 }}>
      {plateLabel(plate)}
    </Txt>
  </View>
));

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingVertical: 1,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.ink,
    backgroundColor: palette.card,
  },
});
