import { dateLabel } from './labels';

/** A week's `days`, each with its `date`, as Bars takes them. */
export const weekBars = (days, today, { shareOf, describe }) =>
  days.map((day) => ({
    label: dateLabel(day.date, 'EEEEE'),
    share: shareOf(day),
    description: `${dateLabel(day.date, 'EEEE')}: ${describe(day)}`,
    current: day.date === today,
  }));

/** A `shareOf` that gives the day with the most of `field` a full bar. */
export const ofBusiestDay = (days, field) => (day) => day[field] / Math.max(...days.map((other) => other[field]));
