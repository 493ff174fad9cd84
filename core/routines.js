// What the app and the server know of routines without loading their schemas.
export const ROUTINE_KINDS = ['workout', 'diet'];
export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'];

/** An exercise's numbers, as `[least, most]`. */
export const EXERCISE_RANGES = { sets: [1, 20], reps: [1, 100], durationSec: [5, 3600], restSec: [0, 3600] };

export const ROUTINE_LIMITS = { exercises: 50, meals: 12, items: 20, item: 200, notes: 500 };

/** The part of a routine that a share carries and a copy takes. */
export const routineContent = ({ kind, name, exercises, meals }) => ({ kind, name, exercises, meals });
