import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/shared/components';
import { space } from '@/shared/theme';

export function FilterRow({ label, filters, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {filters.map((filter) => (
        <Pill
          key={filter.label}
          role="radio"
          text={filter.label}
          selected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ScrollView>
  );
}

// The strip runs to the screen's edges, so that a cut-off pill shows there is more.
const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  pills: { gap: space.sm, paddingHorizontal: space.lg },
});
