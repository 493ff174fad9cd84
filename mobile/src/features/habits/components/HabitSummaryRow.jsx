import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Tag, Txt } from '@/shared/components';
import { colors, flow } from '@/shared/theme';
import { habitAccent } from '../constants/icons';
import { useHabitStats } from '../hooks/useHabits';
import { DayDots } from './DayDots';
import { StreakMark } from './StreakMark';

export const HabitSummaryRow = memo(function HabitSummaryRow({ habit, dates, today, onOpen }) {
  const { currentStreak, weekCompleted, weekScheduled } = useHabitStats(habit);
  const accent = habitAccent(habit);
  return (
    <Card accent={habit.paused ? undefined : accent} onPress={() => onOpen(habit.id)} style={styles.card}>
      <View style={[flow.row, styles.top]}>
        <Badge emoji={habit.icon} accent={accent} />
        <View style={flow.fill}>
          <Txt kind="strong">{habit.name}</Txt>
          <Txt kind="small">{`${weekCompleted} of ${weekScheduled} this week`}</Txt>
          {habit.paused && <Tag text="Paused" color={colors.warning} />}
        </View>
        <StreakMark streak={currentStreak} />
      </View>
      <DayDots habit={habit} dates={dates} today={today} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { gap: 12 }, top: { gap: 12 } });
