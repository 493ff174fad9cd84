import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { dayProgressOf } from '@/features/habits';
import { Ring, Txt } from '@/shared/components';
import { colors, flow } from '@/shared/theme';
import { useSynced } from '@/storage';

function caption({ due, done }) {
  if (due === 0) return 'Nothing due';
  return done === due ? 'All done' : `${due - done} to go`;
}

export function DayRing({ habits, date }) {
  const progress = useSynced(useShallow((synced) => dayProgressOf(habits, date, synced)));
  const { due, done, share } = progress;
  return (
    <View accessible role="img" aria-label={`${done} of ${due} habits done`} style={flow.centre}>
      <Ring share={share} size={148} thickness={12}>
        <Txt kind="numberHero" maxFontSizeMultiplier={1.1} style={styles.figure}>
          {done}
          <Txt kind="numberSmall" maxFontSizeMultiplier={1.1} style={styles.of}>{` of ${due}`}</Txt>
        </Txt>
        <Txt kind="micro" maxFontSizeMultiplier={1.2} color={due > 0 && done === due ? colors.done : colors.faint}>
          {caption(progress)}
        </Txt>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { fontSize: 38, lineHeight: 46 },
  of: { letterSpacing: -1 },
});
