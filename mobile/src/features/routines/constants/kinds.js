// What differs between a workout and a diet. `field` is the routine's list of parts.
export const KINDS = {
  workout: { label: 'Workout', icon: 'Dumbbell', field: 'exercises', part: 'exercise', addPart: 'Add an exercise' },
  diet: { label: 'Diet', icon: 'Utensils', field: 'meals', part: 'meal', addPart: 'Add a meal' },
};

export const SLOT_LABELS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner', snack: 'Snack' };
