import { View } from 'react-native';
import { Bars, Card, Txt } from '@/shared/components';
import { flow } from '@/shared/theme';
import { dateLabel } from '@/shared/utils/labels';
import { useSynced } from '@/storage';
import { dayProgressOf } from '../hooks/useHabits';

export function WeekOverview({ habits, dates, today }) {
  const logs = useSynced((synced) => synced.logs);
  const days = dates.map((date) => ({ date, ...dayProgressOf(date <= today ? habits : [], date, { logs }) }));
  const total = (field) => days.reduce((sum, day) => sum + day[field], 0);
  const bars = days.map(({ date, done, due }) => ({
    label: dateLabel(date, 'EEEEE'),
    share: done / due,
    description: `${dateLabel(date, 'EEEE')}: ${done} of ${due} done`,
    current: date === today,
  }));

  return (
    <Card style={flow.loose}>
      <View style={flow.row}>
        <Txt kind="label" style={flow.fill}>
          This week
        </Txt>
        <Txt kind="smallStrong">{`${total('done')} of ${total('due')} done`}</Txt>
      </View>
      <Bars bars={bars} />
    </Card>
  );
}
