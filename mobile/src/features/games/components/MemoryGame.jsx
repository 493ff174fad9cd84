import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Page, StatTiles, Tap } from '@/shared/components';
import { accents, colors, flow, surfaces, tint } from '@/shared/theme';
import { plural } from '@/shared/utils/labels';
import { dealCards, hideMiss, isCleared, memoryScore, PAIRS, turnOver } from '../utils/memory';
import { Grid } from './Grid';

const MISS_SHOWN_MS = 1000;

const PICTURES = [
  { name: 'sun', icon: 'Sun', color: accents.amber },
  { name: 'heart', icon: 'Heart', color: accents.coral },
  { name: 'wind', icon: 'Wind', color: accents.teal },
  { name: 'bell', icon: 'Bell', color: accents.blue },
  { name: 'crown', icon: 'Crown', color: accents.violet },
  { name: 'flag', icon: 'Flag', color: accents.mint },
  { name: 'flame', icon: 'Flame', color: accents.pink },
  { name: 'key', icon: 'KeyRound', color: colors.ink },
];

function MemoryCard({ place, picture: { name, icon, color }, open, matched, onPress }) {
  const face = matched ? `${name}, matched` : open ? name : 'face down';
  return (
    <Tap
      label={`Card ${place + 1}, ${face}`}
      onPress={onPress}
      style={[
        surfaces.control,
        flow.centre,
        styles.card,
        open && { backgroundColor: color, borderColor: color },
        matched && { backgroundColor: tint(color, 0.11), borderColor: tint(color, 0.24) },
      ]}
    >
      {open || matched ? (
        <Icon name={icon} size={30} color={open ? colors.onBright : color} />
      ) : (
        <Icon name="Sparkles" color={colors.lineStrong} />
      )}
    </Tap>
  );
}

export function MemoryGame({ title, onFinish }) {
  const [board, setBoard] = useState(() => dealCards(Math.random));

  useEffect(() => {
    if (board.open.length < 2) return undefined;
    const timer = setTimeout(() => setBoard(hideMiss), MISS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [board]);

  function turn(place) {
    const next = turnOver(board, place);
    if (isCleared(next)) onFinish(memoryScore(next), `All ${PAIRS} pairs in ${plural(next.turns, 'turn')}`);
    else setBoard(next);
  }

  return (
    <Page close title={title}>
      <StatTiles
        tiles={[
          { label: 'Pairs', value: `${board.matched.length / 2}/${PAIRS}` },
          { label: 'Turns', value: board.turns },
        ]}
      />
      <Grid columns={4}>
        {board.cards.map((picture, place) => (
          <MemoryCard
            key={place}
            place={place}
            picture={PICTURES[picture]}
            open={board.open.includes(place)}
            matched={board.matched.includes(place)}
            onPress={() => turn(place)}
          />
        ))}
      </Grid>
    </Page>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, aspectRatio: 1, borderColor: colors.lineStrong } });
