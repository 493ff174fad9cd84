import { weekDates } from '@wellness/core/dates';
import { Bars, Card, Section } from '@/shared/components';
import { dateLabel, plural } from '@/shared/utils/labels';
import { useWeekStart } from '@/storage';
import { useWorkoutLogs } from '../hooks/useWorkoutLogs';

export function WorkoutWeek({ today }) {
  const dates = weekDates(today, useWeekStart());
  const logs = useWorkoutLogs(dates[0], today);
  const counts = dates.map((date) => logs.filter((log) => log.date === date).length);
  const bars = dates.map((date, index) => ({
    label: dateLabel(date, 'EEEEE'),
    share: counts[index] / Math.max(...counts),
    description: `${dateLabel(date, 'EEEE')}: ${plural(counts[index], 'workout')}`,
    current: date === today,
  }));
  return (
    <Card style={{ paddingTop: 8 }}>
      <Section label="This week" right={plural(logs.length, 'workout')}>
        <Bars bars={bars} height={32} />
      </Section>
    </Card>
  );
}
