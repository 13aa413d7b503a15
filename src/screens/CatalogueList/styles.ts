import { StyleSheet } from 'react-native';
import { palette } from '../../constants/palette';

export const styles = StyleSheet.create({
  stripe: { width: 4, height: 34, borderRadius: 2, backgroundColor: palette.border },
});
