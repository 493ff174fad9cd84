// A reply's proposal card. Nothing changes until it is applied, and its id makes applying twice add one habit.
import { useNavigation } from '@react-navigation/native';
import { proposalSchema } from '@wellness/core/schemas/chat';
import { View } from 'react-native';
import { addHabit, habitAccent, openHabitEditor, scheduleLabel, useHabits } from '@/features/habits';
import { ActionButton, Badge, Card, Icon, TextAction, Txt } from '@/shared/components';
import { colors, flow } from '@/shared/theme';
import { timeLabel } from '@/shared/utils/labels';
import { useWeekStart } from '@/storage';
import { setMark, useMark } from '../services/marks';

function Choices({ id, habit, accent }) {
  const navigation = useNavigation();
  const mark = useMark(id);
  const habits = useHabits();
  const owned =
    habits.find((other) => other.id === id) ??
    habits.find((other) => !other.archived && other.name.toLowerCase() === habit.name.toLowerCase());

  if (owned) {
    return (
      <View style={flow.row}>
        <Icon name="Check" size={18} color={colors.done} />
        <Txt kind="smallStrong" color={colors.done} style={flow.fill}>
          {owned.id === id ? 'Added to your habits' : 'Already one of your habits'}
        </Txt>
        <TextAction label="View" color={colors.ink} onPress={() => navigation.navigate('Habit', { id: owned.id })} />
      </View>
    );
  }
  // A deleted habit's id can never be used again, so the editor makes a new one.
  if (mark === 'added') return <TextAction icon="Plus" label="Add it again" onPress={() => openHabitEditor(habit)} />;

  function apply() {
    addHabit(habit, id);
    setMark(id, 'added');
  }
  return (
    <View style={[flow.row, flow.loose]}>
      <ActionButton label="Add habit" color={accent} style={[flow.fill, { minHeight: 48 }]} onPress={apply} />
      <TextAction label="Not now" onPress={() => setMark(id, 'dismissed')} />
    </View>
  );
}

export function HabitOffer({ proposal }) {
  const weekStart = useWeekStart();
  const mark = useMark(proposal.id);
  const { data } = proposalSchema.safeParse(proposal);
  if (!data) return null;
  const { id, habit } = data;
  if (mark === 'dismissed')
    return <TextAction icon="Undo2" label="Show the suggested habit" onPress={() => setMark(id, null)} />;

  const accent = habitAccent(habit);
  return (
    <Card accent={accent} role="group" aria-label={`Suggested habit: ${habit.name}`} style={{ gap: 12 }}>
      <View style={[flow.row, { gap: 14 }]}>
        <Badge accent={accent} emoji={habit.icon} size={48} />
        <View style={flow.fill}>
          <Txt kind="micro" color={accent}>
            Suggested habit
          </Txt>
          <Txt kind="strong">{habit.name}</Txt>
          <Txt kind="small">{scheduleLabel(habit, weekStart)}</Txt>
          {habit.reminderTimes.length > 0 && (
            <Txt kind="small">Reminds you at {habit.reminderTimes.map(timeLabel).join(', ')}</Txt>
          )}
        </View>
      </View>
      <Choices id={id} habit={habit} accent={accent} />
    </Card>
  );
}
