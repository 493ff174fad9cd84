import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, EVERY_DAY, localDate, planReminders, shiftDate } from './index.js';
import { WEEKDAYS, habitWith } from './testing/accounts.js';
import { owedReminders, simulateRings } from './testing/ringing.js';

const DAYS_CHECKED = 140; // Past the planner's horizon.

// Each zone with a day on which its clocks change; Lord Howe moves half an hour, Santiago at midnight.
const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/London', '2026-10-25'],
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Santiago', '2026-09-06'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Asia/Kathmandu', '2026-12-31'],
];

const anyTime = fc.constantFrom('00:00', '00:30', '01:30', '02:15', '03:00', '07:00', '12:00', '18:45', '23:59');
const anyDays = fc.oneof(fc.constant(EVERY_DAY), fc.constant(WEEKDAYS), fc.subarray(EVERY_DAY, { minLength: 1 }));
const rarely = fc.nat(9).map((number) => number === 9);

const anyAccount = fc
  .record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    minutesBefore: fc.oneof(fc.integer({ min: -1440, max: 1440 }), fc.nat(60 * 1440)),
    limit: fc.oneof(fc.constantFrom(57, 64, 193), fc.nat(30)),
    mealTimes: fc.array(fc.option(anyTime), { maxLength: 2 }),
    drafts: fc.array(
      fc.record({
        days: anyDays,
        reminderTimes: fc.array(anyTime, { maxLength: 5 }),
        paused: rarely,
        archived: rarely,
        done: fc.boolean(),
        startsIn: fc.constantFrom(-30, -30, -30, -30, 0, 0, 1, 10),
        earlier: fc.option(fc.record({ endsIn: fc.integer({ min: -1, max: 1 }), days: fc.subarray(EVERY_DAY) }), {
          freq: 2,
        }),
      }),
      { maxLength: 10 },
    ),
  })
  .map(({ change: [timeZone, date], minutesBefore, limit, mealTimes, drafts }) => {
    const now = Date.parse(date) - minutesBefore * 60_000;
    const today = localDate(now, timeZone);
    const habits = drafts.map(({ startsIn, earlier, ...fields }, index) =>
      habitWith({
        ...fields,
        id: `habit-${index}`,
        startDate: shiftDate(today, startsIn),
        history: earlier ? [{ until: shiftDate(today, earlier.endsIn), days: earlier.days, targetPerDay: 1 }] : [],
      }),
    );
    const meals = mealTimes.map((reminderTime, index) => ({ id: `meal-${index}`, slot: 'snack', reminderTime }));
    const doneToday = habits.filter((habit) => habit.done).map((habit) => habit.id);
    return { habits, meals, doneToday, now, timeZone, limit };
  });

function checkPlan(account) {
  const { requests, coveredUntil } = planReminders(account);
  assert.ok(requests.length <= account.limit, 'over the limit');
  assert.equal(new Set(requests.map((request) => request.id)).size, requests.length, 'an id is used twice');
  assert.ok(!requests.some(({ trigger }) => trigger.date <= account.now), 'a date is in the past');

  const notices = requests.filter((request) => request.kind === 'renew').map((request) => request.trigger.date);
  assert.deepEqual(notices, coveredUntil === null || account.limit === 0 ? [] : [coveredUntil]);

  const unheard = new Map(owedReminders(account, DAYS_CHECKED).map((owed) => [`${owed.at} ${owed.time}`, owed]));
  const reminders = requests.filter((request) => request.kind === 'reminder');
  for (const { at, request } of simulateRings(reminders, account, DAYS_CHECKED)) {
    const key = `${at} ${request.time}`;
    assert.ok(unheard.has(key), `${request.id} rings twice, or for nothing`);
    const listed = [...request.habitIds, ...request.mealIds];
    const { ids } = unheard.get(key);
    assert.deepEqual(request.neutral ? ids.filter((id) => listed.includes(id)) : listed, ids);
    unheard.delete(key);
  }

  const [firstMissed] = unheard.values();
  if (firstMissed) assert.equal(coveredUntil, firstMissed.at);
  else assert.ok(coveredUntil === null || coveredUntil > account.now + (DAYS_CHECKED - 1) * DAY_MS);
}

test('a plan rings exactly what is owed until coveredUntil, once each and within the limit', () => {
  fc.assert(fc.property(anyAccount, checkPlan), { seed: 64, numRuns: 120 });
});
