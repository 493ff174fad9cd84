import { useNavigation } from '@react-navigation/native';
import { shiftDate, toDay, weekdayOf } from '@wellness/core/dates';
import { ruleOn } from '@wellness/core/habitRules';
import { useCallback, useMemo } from 'react';
import { Dimensions } from 'react-native';
import { HabitsGate, useHabits } from '@/features/habits';
import { ListPage, Pager, Section, TextAction, Txt } from '@/shared/components';
import { useAfterFirstPaint } from '@/shared/hooks/useAfterFirstPaint';
import { useToday } from '@/shared/hooks/useClock';
import { dateLabel, dayLabel } from '@/shared/utils/labels';
import { CheckRow } from '../components/CheckRow';
import { DayRing } from '../components/DayRing';
import { SyncNotices, SyncStatus } from '../components/SyncNotices';
import { showDate, showToday, useShownDate } from '../hooks/useShownDate';

// The first frame draws only the rows that can be on the screen.
const LEAST_ABOVE_ROWS = 420;
const LEAST_ROW = 84;

// A day also lists habits that began later: an earlier day can be filled in, and today may have moved back.
const isListed = (habit, date, today) =>
  ruleOn(habit, date).days.includes(weekdayOf(toDay(date))) &&
  (!habit.archived || (date < today && habit.startDate <= date));

export function TodayScreen({ above, below }) {
  const navigation = useNavigation();
  const today = useToday();
  const habits = useHabits();
  const date = useShownDate(today);
  const listed = useMemo(() => habits.filter((habit) => isListed(habit, date, today)), [habits, date, today]);
  const painted = useAfterFirstPaint();
  const firstRows = Math.ceil((Dimensions.get('window').height - LEAST_ABOVE_ROWS) / LEAST_ROW);
  const open = useCallback((id) => navigation.navigate('Habit', { id }), [navigation]);
  const renderItem = useCallback(({ item }) => <CheckRow habit={item} date={date} onOpen={open} />, [date, open]);

  const progress = (
    <>
      <Pager
        text={dayLabel(date, today)}
        unit="day"
        canGoOn={date < today}
        onStep={(step) => showDate(shiftDate(date, step), today)}
      />
      <DayRing habits={listed} date={date} />
      <Section label={dateLabel(date, 'EEEE d MMMM')}>
        {listed.length === 0 && <Txt kind="soft">No habits are due. Enjoy the rest.</Txt>}
      </Section>
    </>
  );

  return (
    <ListPage
      title="Today"
      action={date < today ? <TextAction label="Back to today" onPress={showToday} /> : <SyncStatus />}
      header={
        <>
          <SyncNotices />
          {above}
          {habits.length === 0 ? <HabitsGate /> : progress}
        </>
      }
      list={{ data: painted ? listed : listed.slice(0, firstRows), renderItem }}
      after={painted && below}
    />
  );
}
