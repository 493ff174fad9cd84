// Routines, exercises and meals in words and figures.
import { accentFor } from '@/shared/theme';
import { plural, timeLabel } from '@/shared/utils/labels';
import { KINDS, SLOT_LABELS } from '../constants/kinds';

const SECONDS_PER_REP = 3;

const sum = (list, amountOf) => list.reduce((total, item) => total + amountOf(item), 0);

export const routineAccent = ({ name }) => accentFor(name);
export const partsOf = (routine) => routine[KINDS[routine.kind].field];
export const reminderCount = ({ meals }) => meals.filter((meal) => meal.reminderTime).length;

function secondsLabel(seconds) {
  if (seconds < 120) return `${seconds}\u00a0s`;
  return `${Math.floor(seconds / 60)}\u00a0min${seconds % 60 > 0 ? ` ${seconds % 60}\u00a0s` : ''}`;
}

function roughMinutes({ exercises }) {
  const seconds = ({ sets, reps, durationSec, restSec }) => sets * ((durationSec ?? reps * SECONDS_PER_REP) + restSec);
  return Math.ceil(sum(exercises, seconds) / 60);
}

/** `{ title, detail, notes, reminder }` for an exercise or a meal. */
export function describePart(kind, part) {
  if (kind === 'diet') {
    const reminder = part.reminderTime && timeLabel(part.reminderTime);
    return { title: SLOT_LABELS[part.slot], detail: part.items.join(' · '), notes: part.notes, reminder };
  }
  const effort = part.reps ? plural(part.reps, 'rep') : secondsLabel(part.durationSec);
  const rest = part.restSec > 0 ? `${secondsLabel(part.restSec)}\u00a0rest` : 'no\u00a0rest';
  return { title: part.name, detail: `${part.sets} × ${effort} · ${rest}` };
}

export function routineSummary(routine) {
  const parts = plural(partsOf(routine).length, KINDS[routine.kind].part);
  if (routine.kind === 'workout') return `${parts} · about ${roughMinutes(routine)}\u00a0min`;
  return reminderCount(routine) > 0 ? `${parts} · ${plural(reminderCount(routine), 'reminder')}` : parts;
}

export const routineTiles = (routine) =>
  routine.kind === 'workout'
    ? [
        { label: 'Exercises', value: routine.exercises.length },
        { label: 'Sets', value: sum(routine.exercises, (exercise) => exercise.sets) },
        { label: 'Minutes', value: `~${roughMinutes(routine)}` },
      ]
    : [
        { label: 'Meals', value: routine.meals.length },
        { label: 'Items', value: sum(routine.meals, (meal) => meal.items.length) },
        { label: 'Reminders', value: reminderCount(routine) },
      ];
