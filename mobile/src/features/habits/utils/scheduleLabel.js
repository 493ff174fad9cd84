import { weekdaysFrom } from '@wellness/core/dates';
import { WEEKDAY_NAMES } from '@/shared/utils/labels';

const NAMED = { '0123456': 'Every day', 12345: 'Weekdays', '06': 'Weekends' };

export function scheduleLabel({ days, targetPerDay }, weekStart) {
  const listed = weekdaysFrom(weekStart).filter((day) => days.includes(day));
  const when = NAMED[[...days].sort().join('')] ?? listed.map((day) => WEEKDAY_NAMES[day].slice(0, 3)).join(', ');
  return targetPerDay > 1 ? `${when} · ${targetPerDay} times a day` : when;
}
