const counted = (name, sets, reps, restSec) => ({ name, sets, reps, restSec });
const timed = (name, sets, durationSec, restSec) => ({ name, sets, durationSec, restSec });
const meal = (slot, items, notes = null) => ({ slot, items, notes });

const WORKOUTS = [
  {
    id: 'full-body-basics',
    name: 'Full-body basics',
    description: 'A first strength session, with no equipment.',
    parts: [
      timed('March on the spot', 1, 180, 30),
      counted('Bodyweight squat', 3, 10, 60),
      counted('Incline push-up', 3, 8, 60),
      counted('Glute bridge', 3, 12, 45),
      timed('Forearm plank', 3, 20, 45),
    ],
  },
  {
    id: 'morning-mobility',
    name: 'Morning mobility',
    description: 'Slow, easy movements to start the day.',
    parts: [
      counted('Shoulder roll', 1, 10, 10),
      counted('Cat and cow', 2, 8, 15),
      timed('Hip circles', 2, 30, 10),
      timed('Low lunge, one set a side', 2, 40, 10),
      timed("Child's pose", 1, 60, 0),
    ],
  },
  {
    id: 'walking-intervals',
    name: 'Walking intervals',
    description: 'Brisk spells, with an easy stroll as the rest.',
    parts: [timed('Easy walk', 1, 300, 0), timed('Brisk walk', 5, 180, 60), timed('Slow walk', 1, 300, 0)],
  },
  {
    id: 'dumbbell-strength',
    name: 'Dumbbell strength',
    description: 'Five lifts with a weight that you can move smoothly.',
    parts: [
      timed('Step jacks', 1, 180, 30),
      counted('Goblet squat', 3, 10, 90),
      counted('Floor press', 3, 10, 90),
      counted('Bent-over row', 3, 10, 90),
      counted('Romanian deadlift', 3, 10, 90),
      timed("Farmer's carry", 2, 40, 60),
    ],
  },
  {
    id: 'steady-core',
    name: 'Steady core',
    description: 'Floor work for balance and control.',
    parts: [
      counted('Dead bug', 3, 10, 30),
      counted('Bird dog', 3, 10, 30),
      timed('Side plank, two sets a side', 4, 20, 20),
      counted('Glute bridge', 2, 15, 30),
    ],
  },
];

const DIETS = [
  {
    id: 'balanced-day',
    name: 'Balanced day',
    description: 'Whole grains, vegetables and some protein through the day.',
    parts: [
      meal('breakfast', 'Porridge; Berries; Plain yoghurt'),
      meal('lunch', 'Chicken and salad wrap; An orange'),
      meal('snack', 'An apple; A handful of almonds'),
      meal('dinner', 'Baked salmon; Brown rice; Broccoli', 'Cook extra rice and chill it promptly for tomorrow.'),
    ],
  },
  {
    id: 'plant-based-day',
    name: 'Plant-based day',
    description: 'Beans, tofu and plenty of colour.',
    parts: [
      meal('breakfast', 'Overnight oats with soya milk; Banana; Chia seeds', 'Stir it together the night before.'),
      meal('lunch', 'Lentil soup; Wholegrain bread'),
      meal('snack', 'Hummus; Carrot sticks'),
      meal('dinner', 'Tofu stir-fry; Noodles; Peppers and pak choi'),
    ],
  },
  {
    id: 'mediterranean-day',
    name: 'Mediterranean day',
    description: 'Olive oil, fish, pulses and fresh vegetables.',
    parts: [
      meal('breakfast', 'Greek yoghurt; Walnuts; Figs'),
      meal('lunch', 'Chickpea, tomato and feta salad; Pitta'),
      meal('snack', 'Olives; Grapes'),
      meal('dinner', 'Grilled white fish; Roasted vegetables; Couscous', 'Finish with lemon and olive oil.'),
    ],
  },
  {
    id: 'busy-weekday',
    name: 'Busy weekday',
    description: 'Cupboard and freezer meals that need little cooking.',
    parts: [
      meal('breakfast', 'Wholegrain toast; Peanut butter; Banana'),
      meal('lunch', 'Tuna and white bean salad; Crackers', 'Pack it in the morning and keep it cool.'),
      meal('snack', 'A pear; Cheese'),
      meal('dinner', 'Omelette; Frozen peas and spinach; Toast'),
    ],
  },
];

const templateRows = (kind, templates) =>
  templates.map(({ parts, ...template }, index) => ({ ...template, kind, position: (index + 1) * 10 }));

const partRows = (templates) =>
  templates.flatMap(({ id, parts }) =>
    parts.map((part, index) => ({ ...part, id: `${id}-${index + 1}`, templateId: id, position: index + 1 })),
  );

export const routineTemplates = [
  { table: 'routineTemplates', rows: [...templateRows('workout', WORKOUTS), ...templateRows('diet', DIETS)] },
  { table: 'templateExercises', rows: partRows(WORKOUTS) },
  { table: 'templateMeals', rows: partRows(DIETS) },
];
