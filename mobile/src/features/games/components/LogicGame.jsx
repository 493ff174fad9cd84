import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Card, Meter, Notice, Page, Tap, Txt } from '@/shared/components';
import { colors, flow, space, surfaces, tint } from '@/shared/theme';
import { makePuzzles, POINTS_EACH } from '../utils/sequences';
import { Grid } from './Grid';

const marked = (color) => ({ backgroundColor: tint(color, 0.16), borderColor: color });

export function LogicGame({ title, accent, onFinish }) {
  const [puzzles] = useState(() => makePuzzles(Math.random));
  const [index, setIndex] = useState(0);
  const [picks, setPicks] = useState([]);
  const { terms, choices, answer, rule } = puzzles[index];
  const answered = index < picks.length;
  const correct = picks[index] === answer;
  const last = index === puzzles.length - 1;

  function goOn() {
    if (!last) return setIndex(index + 1);
    const right = picks.filter((pick, at) => pick === puzzles[at].answer).length;
    onFinish(right * POINTS_EACH, `${right} of ${puzzles.length} right`);
  }

  return (
    <Page
      close
      title={title}
      subtitle={`Sequence ${index + 1} of ${puzzles.length}`}
      footer={<ActionButton label={last ? 'See score' : 'Next'} color={accent} disabled={!answered} onPress={goOn} />}
    >
      <Meter share={picks.length / puzzles.length} label="Sequences answered" color={accent} />
      <Card accent={accent} style={styles.sequence}>
        <Txt kind="number" centred style={styles.terms}>
          {`${terms.join(', ')},`}
        </Txt>
        <Txt kind="numberHero" color={accent} centred>
          {answered ? answer : '?'}
        </Txt>
      </Card>
      <View role="status" style={styles.verdict}>
        {answered ? (
          <Notice tone={correct ? 'good' : 'warning'} title={correct ? 'Right' : `It was ${answer}`} text={rule} />
        ) : (
          <Txt kind="soft" centred>
            Which number comes next?
          </Txt>
        )}
      </View>
      <Grid columns={2}>
        {choices.map((choice, place) => (
          <Tap
            key={place}
            label={String(choice)}
            onPress={() => !answered && setPicks([...picks, choice])}
            style={[
              surfaces.control,
              flow.centre,
              styles.choice,
              choice === picks[index] && marked(colors.danger),
              answered && choice === answer && marked(colors.done),
            ]}
          >
            <Txt kind="number">{choice}</Txt>
          </Tap>
        ))}
      </Grid>
    </Page>
  );
}

const styles = StyleSheet.create({
  sequence: { flexGrow: 2, justifyContent: 'center', paddingHorizontal: space.sm },
  terms: { letterSpacing: -1.5 },
  verdict: { minHeight: 80, justifyContent: 'center' },
  choice: { flex: 1, minHeight: 60 },
});
