// Makes the device's pending notifications match a list, with a native call only for each difference.
import * as notifier from './notifier';

// What the device holds, by id, as last sent; null when unknown.
let held = null;

const isSpent = ({ trigger }) => trigger.type === 'date' && trigger.date <= Date.now();

/**
 * Has the next `applySchedule` add everything again. Android's list of pending requests does not show
 * whether their alarms are still set, or set for this zone.
 */
export function distrustSchedule() {
  held = null;
}

/** Resolves to whether the device accepted everything. Calls must not overlap. */
export async function applySchedule(notifications) {
  const known = held;
  const wanted = new Map(notifications.map((notification) => [notification.id, notification]));
  held = wanted;

  // A dated request whose time has come is left alone, since Android may be about to ring it late.
  const removable = known
    ? [...known.values()].filter((notification) => !isSpent(notification)).map(({ id }) => id)
    : await notifier.pendingIds();
  const changed = notifications.filter((next) => JSON.stringify(next) !== JSON.stringify(known?.get(next.id)));

  // Cancelling comes first, to stay within the device's limit throughout.
  const cancelled = await Promise.allSettled(removable.filter((id) => !wanted.has(id)).map(notifier.cancel));
  const added = await Promise.allSettled(changed.map(notifier.schedule));
  const worked = ({ status }) => status === 'fulfilled';
  return cancelled.every(worked) && added.every((result, index) => worked(result) || isSpent(changed[index]));
}
