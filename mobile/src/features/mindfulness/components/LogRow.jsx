import { View } from 'react-native';
import { Card, Tag, Txt } from '@/shared/components';
import { useMomentLabel } from '@/shared/hooks/useMomentLabel';
import { colors, flow } from '@/shared/theme';
import { clockLabel } from '../utils/sessions';

export function LogRow({ log: { title, at, secondsPlayed, lengthSec, completed } }) {
  const when = useMomentLabel(at);
  return (
    <Card>
      <View>
        <Txt kind="strong">{title}</Txt>
        <Txt kind="small">{when}</Txt>
      </View>
      <View style={[flow.wrap, { justifyContent: 'space-between' }]}>
        <Txt kind="numberSmall">{`${clockLabel(secondsPlayed)} of ${clockLabel(lengthSec)}`}</Txt>
        <Tag text={completed ? 'Completed' : 'Not completed'} color={completed ? colors.done : colors.soft} />
      </View>
    </Card>
  );
}
