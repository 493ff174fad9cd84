// The one banner, if any, that says why a reminder might not ring.
import { DAY_MS } from '@wellness/core/dates';
import { wallClock } from '@wellness/core/zones';
import { Notice } from '@/shared/components';
import { copy } from '@/shared/copy';
import { useClock } from '@/shared/hooks/useClock';
import { dateLabel, timeLabel } from '@/shared/utils/labels';
import { askForNotifications, openNotificationSettings } from '../services/permissions';
import { recheck, useReminderStatus } from '../services/reconciler';

const NEAR_MS = 7 * DAY_MS;

const WITHOUT_PERMISSION = {
  askable: {
    text: 'This app needs your permission to show notifications.',
    action: { label: 'Allow notifications', onPress: askForNotifications },
  },
  blocked: {
    text: 'Notifications are turned off for this app.',
    action: { label: 'Open settings', onPress: openNotificationSettings },
  },
  unsupported: { text: 'This browser cannot show notifications here. The phone app can.' },
};

export function ReminderNotices() {
  const { permission, refused, failed, coveredUntil } = useReminderStatus();
  const timeZone = useClock((clock) => coveredUntil && clock.timeZone);

  const lacking = WITHOUT_PERMISSION[permission === 'askable' && refused ? 'blocked' : permission];
  if (lacking) return <Notice tone="warning" icon="BellOff" title="Reminders will not fire" {...lacking} />;
  if (failed) {
    const action = { label: copy.retry, onPress: recheck };
    return <Notice tone="error" title="Some reminders could not be set" text="They may not ring." action={action} />;
  }
  if (coveredUntil === null || coveredUntil - Date.now() > NEAR_MS) return null;
  const { date, time } = wallClock(coveredUntil, timeZone);
  return (
    <Notice
      icon="Bell"
      title={`Reminders are set until ${dateLabel(date, 'EEE d MMM')}, ${timeLabel(time)}`}
      text="Your phone holds only so many at once. Open the app before then and the next ones are set."
    />
  );
}
