import { StyleSheet } from 'react-native';

/** Two buttons side by side, which stack when their labels do not fit. */
export const buttonRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '38%' },
});
