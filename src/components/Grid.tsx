import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitIntoChunks } from '../utils/chunks';
import { useIsLargeText } from './appearance';
import { layout } from './layout';
import { SPACE } from './tokens';

/** Two columns of equal width, or one when the text is large. Children should set `flexGrow`. */
export function Grid({ children }: { children: ReactNode[] }): ReactNode {
  const columnCount = useIsLargeText() ? 1 : 2;
  return (
    <View style={styles.grid}>
      {splitIntoChunks(children, columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={layout.fill}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.md },
});
