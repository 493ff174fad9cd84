// Keeps the device's notifications in step with the account, one job at a time.
import { planReminders } from '@wellness/core/reminderPlan';
import { localDate } from '@wellness/core/zones';
import { create } from 'zustand';
import { useClock } from '@/shared/hooks/useClock';
import { perAccount, recordsOf, useSynced } from '@/storage';
import { doneHabitIds, habitsOf, mealsOf } from '../utils/subjects';
import { toNotification } from '../utils/wording';
import * as notifier from './notifier';
import { PushGateway } from './pushGateway';
import { applySchedule, distrustSchedule } from './schedule';

/** `refused`: the prompt was just declined. `failed`: the device did not take the whole plan. */
export const useReminderStatus = perAccount(
  create(() => ({ permission: null, refused: false, failed: false, hasReminders: false, coveredUntil: null })),
);

let queue = Promise.resolve();
let isOn = false;
let plannedZone = null; // null until this launch's first plan.

function inTurn(job) {
  queue = queue.then(job).catch(() => useReminderStatus.setState({ failed: true }));
  return queue;
}

async function replan() {
  const synced = useSynced.getState();
  const habitsById = recordsOf('habit', synced);
  const habits = habitsOf(habitsById);
  const meals = mealsOf(recordsOf('routine', synced));
  // If a launch finds no records yet, what the device already holds is the best plan there is.
  const isAwaited = plannedZone === null && !synced.complete && habits.length + meals.length === 0;
  if (!isOn || !synced.ready || isAwaited) return;

  const now = Date.now();
  const { timeZone } = useClock.getState();
  if (plannedZone === null) await notifier.prepare();
  if (timeZone !== plannedZone) distrustSchedule();
  plannedZone = timeZone;

  const messages = PushGateway.localNotifications();
  const { requests, coveredUntil } = planReminders({
    habits,
    meals,
    doneToday: doneHabitIds(synced, localDate(now, timeZone)),
    now,
    timeZone,
    limit: notifier.capacity() - messages.length,
  });
  const reminders = requests.map((request) => toNotification(request, habitsById, meals));
  const accepted = await applySchedule([...reminders, ...messages]);
  useReminderStatus.setState({ coveredUntil, hasReminders: requests.length > 0, ...(!accepted && { failed: true }) });
}

export const reconcile = () => inTurn(replan);

/** Also reads the permission, and starts afresh if it changed or the last attempt failed. */
export const recheck = () =>
  inTurn(async () => {
    const before = useReminderStatus.getState();
    const permission = await notifier.readPermission();
    if (permission !== before.permission || before.failed) distrustSchedule();
    useReminderStatus.setState({ permission, failed: false });
    await replan();
  });

export function setReconciling(on) {
  isOn = on;
  plannedZone = null;
}

/** For sign-out: nothing of the account stays pending or on show. */
export function clearReminders() {
  setReconciling(false);
  return inTurn(notifier.clearAll);
}
