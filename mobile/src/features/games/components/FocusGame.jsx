import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Page, StatTiles, Tap, Txt } from '@/shared/components';
import { accents, colors, corners, flow } from '@/shared/theme';
import { plural } from '@/shared/utils/labels';
import { useCountdown } from '../hooks/useCountdown';
import { FOCUS_SECONDS, focusScore, startFocus, tapTile } from '../utils/focus';
import { Grid } from './Grid';

const PAINTS = {
  Red: colors.danger,
  Blue: accents.blue,
  Green: colors.done,
  Yellow: '#FFDD55',
  Purple: accents.violet,
};

export function FocusGame({ title, onFinish }) {
  const [round, setRound] = useState(() => startFocus(Math.random));
  const left = useCountdown(FOCUS_SECONDS);
  const { target, tiles, hits, misses } = round;

  useEffect(() => {
    if (left === 0) onFinish(focusScore(round), `${plural(hits, 'hit')}, ${plural(misses, 'miss', 'misses')}`);
  });

  return (
    <Page close title={title}>
      <StatTiles
        tiles={[
          { label: 'Seconds', value: left, color: left <= 10 ? colors.warning : undefined },
          { label: 'Hits', value: hits },
          { label: 'Misses', value: misses, color: misses > 0 ? colors.danger : undefined },
        ]}
      />
      <Grid
        columns={3}
        heading={<Txt kind="title" aria-level={2} color={PAINTS[target]} centred>{`Tap only ${target}`}</Txt>}
      >
        {tiles.map((name, place) => (
          <Tap
            key={place}
            label={name}
            onPress={() => setRound(tapTile(Math.random, round, place))}
            style={[flow.centre, styles.tile, { backgroundColor: PAINTS[name] }]}
          >
            <Txt kind="strong" color={colors.onBright} maxFontSizeMultiplier={1.4}>
              {name}
            </Txt>
          </Tap>
        ))}
      </Grid>
    </Page>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, aspectRatio: 1, borderRadius: corners.lg } });
