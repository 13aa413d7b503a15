import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../constants/palette';
import { useAppSelector } from '../../redux/hooks/useStore';
import { selectItemsRead } from '../../redux/selectors/sync';
import { BrandMark } from '../basics/BrandMark';

/** Shows while the app starts. */
export const Launch = () => (
  <View style={styles.launch}>
    <BrandMark size={96} tone="onBrand" />
  </View>
);

/** The Service Desk opens before the items have been read. Anything that may need them waits in here. */
export const WithItems = ({ children }: { children: ReactNode }) =>
  useAppSelector(selectItemsRead) ? children : <Launch />;

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brand },
});
