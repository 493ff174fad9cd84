// The phone's notifications, and the only file that imports expo-notifications. A notification is
// `{ id, trigger, channel, title, body, data }`; a permission is granted, askable, blocked or unsupported.
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { LOG_ONE, MESSAGE_CHANNEL, REMINDER_CHANNEL } from '../constants';

const isAndroid = () => Platform.OS === 'android';

/** iOS silently drops requests past 64; Android throws at 500 alarms, which other libraries share. */
export const capacity = () => (isAndroid() ? 200 : 64);

export const ringsWhenClosed = true;

/** Must come before anything is scheduled; repeating it does no harm. */
export async function prepare() {
  Notifications.setNotificationHandler({
    // Without the sound, Android hides the banner too.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // With the app killed, the button reaches our code only if it opens the app.
  await Notifications.setNotificationCategoryAsync(LOG_ONE, [
    { identifier: LOG_ONE, buttonTitle: 'Log one', options: { opensAppToForeground: true } },
  ]);
  if (!isAndroid()) return;
  const { DEFAULT, HIGH } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL, { name: 'Reminders', importance: HIGH });
  await Notifications.setNotificationChannelAsync(MESSAGE_CHANNEL, { name: 'Daily message', importance: DEFAULT });
}

export async function readPermission() {
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (!granted && ios?.status !== Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return canAskAgain ? 'askable' : 'blocked';
  }
  // A blocked channel still reads as granted.
  const channel = isAndroid() ? await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL) : null;
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'blocked' : 'granted';
}

export async function requestPermission() {
  await prepare(); // Android 13 shows its prompt only once a channel exists.
  if ((await readPermission()) === 'askable') await Notifications.requestPermissionsAsync();
}

/** A phone's permission changes only in its settings, and coming back from them is a foreground. */
export const onPermissionChange = () => () => {};

export const openPermissionSettings = () => Linking.openSettings();

/** From Android 12 an alarm may be an hour late without this setting, which the app cannot read. */
export const hasExactAlarmSetting = () => isAndroid() && Platform.Version >= 31;

// Android may hide that screen from the app; the app's own settings page links to it.
export const openExactAlarmSetting = () =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());

export const pendingIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier);

/** Replaces any pending notification with the same id. */
export const schedule = ({ id, trigger, channel, title, body, data }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    trigger: { ...trigger, channelId: channel },
    content: { title, body, data, sound: true, ...(data.habitId && { categoryIdentifier: LOG_ONE }) },
  });

export const cancel = (id) => Notifications.cancelScheduledNotificationAsync(id);

export async function clearAll() {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls back with the `data` of each notification that rings while the app is open. */
export function onRing(listener) {
  const subscription = Notifications.addNotificationReceivedListener(({ request }) => listener(request.content.data));
  return () => subscription.remove();
}

/** Calls back with each press, the one that launched the app included. A press may arrive twice. */
export function onPress(listener) {
  async function relay({ actionIdentifier, notification: { date, request } }) {
    const rangAt = isAndroid() ? date : Math.round(date * 1000);
    await listener({
      id: request.identifier,
      rangAt,
      data: request.content.data,
      logOne: actionIdentifier === LOG_ONE,
    });
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification on show after its button is pressed.
    await Notifications.dismissNotificationAsync(request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(relay);
  const launch = Notifications.getLastNotificationResponse();
  if (launch) relay(launch);
  return () => subscription.remove();
}
