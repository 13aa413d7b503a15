import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  card: { gap: 12 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  /** Two share a line where both fit. */
  action: { flexGrow: 1, flexBasis: 140 },
  wideAction: { flexGrow: 1, flexBasis: 240 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20, marginVertical: -6 },
});
