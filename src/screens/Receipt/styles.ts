import { StyleSheet } from 'react-native';
import { radius } from '../../constants/metrics';
import { moods } from '../../constants/palette';

export const styles = StyleSheet.create({
  paper: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: 12 },
  outcome: { alignItems: 'center', padding: 14, borderRadius: radius.card, backgroundColor: moods.good.tint },
});
