import { StyleSheet } from 'react-native';
import { TARGET } from '../../constants/metrics';

export const styles = StyleSheet.create({
  card: { paddingVertical: 4, gap: 2 },
  pills: { marginBottom: 10 },
  foot: { minHeight: TARGET },
});
