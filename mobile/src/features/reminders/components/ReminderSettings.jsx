import { DEFAULT_MESSAGE_TIME } from '@wellness/core/limits';
import { View } from 'react-native';
import { ItemRow, Section, SwitchRow, TimePicker, Txt } from '@/shared/components';
import { flow } from '@/shared/theme';
import { editProfile, useProfile } from '@/storage';
import { hasExactAlarmSetting } from '../services/notifier';
import { EXACT_ALARMS_TEXT, openExactAlarms } from '../services/permissions';
import { messageTimeOf } from '../utils/times';
import { PageOpenNote } from './PageOpenNote';
import { ReminderNotices } from './ReminderNotices';

const setTime = (dailyMessageTime) => editProfile({ dailyMessageTime });

/** Profile's section on notifications. */
export function ReminderSettings() {
  const time = useProfile(messageTimeOf);
  return (
    <Section label="Notifications">
      <ReminderNotices />
      <SwitchRow
        label="Daily message"
        hint="A short note of encouragement each day."
        value={Boolean(time)}
        onChange={(on) => setTime(on ? DEFAULT_MESSAGE_TIME : null)}
      />
      {time ? (
        <View style={flow.row}>
          <Txt style={flow.fill}>Send it at</Txt>
          <TimePicker label="Daily message time" value={time} onChange={setTime} />
        </View>
      ) : null}
      {hasExactAlarmSetting() && (
        <ItemRow
          label="On-time reminders"
          title="On-time reminders"
          detail={EXACT_ALARMS_TEXT}
          onPress={openExactAlarms}
        />
      )}
      <Txt kind="small">Each habit and meal has its own reminder times, set where you edit it.</Txt>
      <PageOpenNote />
    </Section>
  );
}
