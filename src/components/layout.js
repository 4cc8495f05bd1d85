import { StyleSheet } from 'react-native';
import { COLUMN_WIDTH, GAP } from '../constants/theme';

/** The few arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  stack: { gap: GAP.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  pushRight: { marginLeft: 'auto' },
});
