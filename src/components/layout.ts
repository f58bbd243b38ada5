import { StyleSheet } from 'react-native';
import { SPACE } from './tokens';

/** The few arrangements that most screens and components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  stack: { gap: SPACE.sm },
  content: { padding: SPACE.lg, gap: SPACE.md },
  listItem: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
