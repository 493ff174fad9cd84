// The questions that a new conversation offers. The built-in guide can answer every one.
const SHOWN = 4;

const BY_GOAL = {
  fitness: { topic: 'Workouts', icon: 'Dumbbell', accent: 'coral', text: 'How should I warm up?' },
  nutrition: { topic: 'Meals', icon: 'Utensils', accent: 'mint', text: 'What makes a balanced meal?' },
  calm: { topic: 'Mindfulness', icon: 'Wind', accent: 'teal', text: 'Teach me a breathing exercise' },
  habits: { topic: 'Habits', icon: 'ListChecks', accent: 'amber', text: 'How do I make a habit stick?' },
  sleep: { topic: 'Sleep', icon: 'Moon', accent: 'violet', text: 'How can I sleep better?' },
  focus: { topic: 'Focus', icon: 'Brain', accent: 'pink', text: 'How can I improve my focus?' },
};

const WEEK = { topic: 'Your week', icon: 'ChartColumn', accent: 'blue', text: 'How is my week going?' };

/** `habits` are the active ones that the chat may see, as `{ name, currentStreak }`. */
export function startersFor({ goals, habits }) {
  const personal = [];
  if (habits.length > 0) {
    const { name } = habits.reduce((weakest, habit) => (habit.currentStreak < weakest.currentStreak ? habit : weakest));
    personal.push(WEEK, {
      topic: 'Your habits',
      icon: 'Flame',
      accent: 'amber',
      text: `How do I make “${name}” stick?`,
    });
  }
  const general = [...new Set([...goals, ...Object.keys(BY_GOAL)])]
    .filter((goal) => Object.hasOwn(BY_GOAL, goal) && !(goal === 'habits' && habits.length > 0))
    .map((goal) => BY_GOAL[goal]);
  return [...personal, ...general].slice(0, SHOWN);
}

export function greetingFor(time, displayName = '') {
  const hour = Number(time.slice(0, 2));
  const opening = hour < 5 ? 'Hello' : `Good ${hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}`;
  return displayName ? `${opening}, ${displayName}.` : `${opening}.`;
}
