import { BreathingShortcut } from '@/features/mindfulness';
import { DailyMessageCard, ReminderNotices, UpcomingReminders } from '@/features/reminders';
import { TodayScreen } from '@/features/today/screens/TodayScreen';

/** Today, with the other features' parts above and below the habits. */
export function TodayTab() {
  return (
    <TodayScreen
      above={
        <>
          <ReminderNotices />
          <DailyMessageCard />
        </>
      }
      below={
        <>
          <UpcomingReminders />
          <BreathingShortcut />
        </>
      }
    />
  );
}
