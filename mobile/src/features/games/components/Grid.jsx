import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/shared/theme';

/** Equal cells in rows of `columns`, centred in the room that is left and never wider than a short screen allows. */
export function Grid({ columns, heading, children }) {
  const { height } = useWindowDimensions();
  const rows = Array.from({ length: children.length / columns }, (_, row) =>
    children.slice(row * columns, (row + 1) * columns),
  );
  return (
    <View style={[styles.grid, { maxWidth: height / 2 }]}>
      {heading ? <View style={styles.heading}>{heading}</View> : null}
      {rows.map((cells, row) => (
        <View key={row} style={styles.row}>
          {cells}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, width: '100%', alignSelf: 'center', justifyContent: 'center', gap: space.sm },
  heading: { marginBottom: space.sm },
  row: { flexDirection: 'row', gap: space.sm },
});
