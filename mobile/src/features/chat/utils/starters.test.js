import { greetingFor, startersFor } from './starters';

const topics = (member) => startersFor({ goals: [], habits: [], ...member }).map(({ topic }) => topic);

test('goals come first, and unknown ones are passed over', () => {
  expect(topics({ goals: ['sleep', 'constructor', 'focus'] })).toEqual(['Sleep', 'Focus', 'Workouts', 'Meals']);
});

test('with habits, it offers the week and the habit with the shortest streak', () => {
  const habits = [
    { name: 'Walk', currentStreak: 9 },
    { name: 'Reading', currentStreak: 1 },
  ];
  expect(topics({ goals: ['habits', 'calm'], habits })).toEqual([
    'Your week',
    'Your habits',
    'Mindfulness',
    'Workouts',
  ]);
  expect(startersFor({ goals: [], habits })[1].text).toContain('Reading');
});

test.each([
  ['02:00', 'Hello, Sam.'],
  ['11:59', 'Good morning, Sam.'],
  ['12:00', 'Good afternoon, Sam.'],
  ['18:00', 'Good evening, Sam.'],
])('the greeting at %s', (time, greeting) => expect(greetingFor(time, 'Sam')).toBe(greeting));
