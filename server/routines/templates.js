import { rowsBy } from '../database/rows.js';

const toExercise = ({ name, sets, reps, durationSec, restSec }) => ({
  name,
  sets,
  restSec,
  ...(reps === null ? { durationSec } : { reps }),
});

const toMeal = ({ slot, items, notes }) => ({
  slot,
  items: items
    .split(';')
    .map((item) => item.trim())
    .filter(Boolean),
  notes,
});

/** Each is a routine's data with an `id` and a `description`. One with no exercises or meals yet stays hidden. */
export async function listRoutineTemplates(db) {
  const [templates, exercises, meals] = await Promise.all(
    ['routineTemplates', 'templateExercises', 'templateMeals'].map((table) =>
      db.selectFrom(table).selectAll().orderBy('position').orderBy('id').execute(),
    ),
  );
  const [exercisesOf, mealsOf] = [rowsBy('templateId', exercises), rowsBy('templateId', meals)];
  return templates
    .map(({ id, kind, name, description }) => ({
      id,
      kind,
      name,
      description,
      exercises: kind === 'workout' ? exercisesOf(id).map(toExercise) : [],
      meals: kind === 'diet' ? mealsOf(id).map(toMeal) : [],
    }))
    .filter((template) => template.exercises.length + template.meals.length > 0);
}
