import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt, isTimeZone, toDate, toDay, wallClock, zoneCalendar } from './index.js';

const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

test('wallClock reads midnight as 00:00 and follows odd offsets', () => {
  assert.deepEqual(wallClock(Date.parse('2026-06-01T18:15Z'), 'Asia/Kathmandu'), { date: '2026-06-02', time: '00:00' });
  assert.deepEqual(wallClock(Date.parse('2026-06-01T10:59:59.999Z'), 'Pacific/Pago_Pago'), {
    date: '2026-05-31',
    time: '23:59',
  });
});

test('a skipped time moves forward and a repeated one is its first passing', () => {
  assert.equal(iso(instantAt('2026-03-29', '02:30', 'Europe/Berlin')), '2026-03-29T01:30');
  assert.equal(iso(instantAt('2026-10-25', '02:30', 'Europe/Berlin')), '2026-10-25T00:30');
  assert.equal(iso(instantAt('2026-11-01', '01:30', 'America/Los_Angeles')), '2026-11-01T08:30');
});

test('the next midnight allows for short days and for a midnight that is skipped', () => {
  assert.equal(iso(instantAt('2026-03-30', '00:00', 'Europe/Berlin')), '2026-03-29T22:00');
  assert.equal(iso(instantAt('2026-09-06', '00:00', 'America/Santiago')), '2026-09-06T04:00');
});

test('zoneCalendar agrees with instantAt on every day of a year', () => {
  for (const zone of ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca']) {
    const instantOn = zoneCalendar(zone);
    for (let day = toDay('2026-01-01'); day < toDay('2027-01-01'); day++) {
      for (const time of ['00:00', '01:59', '02:00', '03:00']) {
        assert.equal(instantOn(day, time), instantAt(toDate(day), time, zone));
      }
    }
  }
});

test('isTimeZone knows real zones only', () => {
  assert.deepEqual(['Europe/London', 'UTC', 'Europe/Atlantis', ''].map(isTimeZone), [true, true, false, false]);
});
