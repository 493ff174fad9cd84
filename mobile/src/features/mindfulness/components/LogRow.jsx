import { wallClock } from '@wellness/core/zones';
import { View } from 'react-native';
import { Card, Tag, Txt } from '@/shared/components';
import { useClock, useToday } from '@/shared/hooks/useClock';
import { colors, flow } from '@/shared/theme';
import { dayLabel, timeLabel } from '@/shared/utils/labels';
import { clockLabel } from '../utils/sessions';

export function LogRow({ log: { title, at, secondsPlayed, lengthSec, completed } }) {
  const today = useToday();
  const timeZone = useClock((clock) => clock.timeZone);
  const { date, time } = wallClock(Date.parse(at), timeZone);
  return (
    <Card>
      <View>
        <Txt kind="strong">{title}</Txt>
        <Txt kind="small">{`${dayLabel(date, today)}, ${timeLabel(time)}`}</Txt>
      </View>
      <View style={[flow.wrap, { justifyContent: 'space-between' }]}>
        <Txt kind="numberSmall">{`${clockLabel(secondsPlayed)} of ${clockLabel(lengthSec)}`}</Txt>
        <Tag text={completed ? 'Completed' : 'Not completed'} color={completed ? colors.done : colors.soft} />
      </View>
    </Card>
  );
}
