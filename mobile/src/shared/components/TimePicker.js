import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from '../device/locale';
import { space, surfaces } from '../theme';
import { timeLabel } from '../utils/labels';
import { Tap } from './Tap';
import { Txt } from './Txt';

/** The platform's picker for an HH:mm `value`. It runs in UTC, as Hermes can hold a stale local zone. */
export function TimePicker({ label, value, onChange }) {
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2026-01-01T${value}:00Z`),
    onChange: (event, date) => event.type === 'set' && onChange(date.toISOString().slice(11, 16)),
  };
  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} display="compact" themeVariant="dark" accessibilityLabel={label} />;
  return (
    <Tap
      label={`${label}, ${timeLabel(value)}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock() })}
      style={[surfaces.control, { paddingHorizontal: space.md }]}
    >
      <Txt kind="strong">{timeLabel(value)}</Txt>
    </Tap>
  );
}
