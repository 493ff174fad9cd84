const TEMPLATES = [
  ['hydration', 'Hydration', '💧', 8, 'Nutrition'],
  ['sleep', 'Sleep', '😴', 1, 'Rest'],
  ['reading', 'Reading', '📖', 1, 'Mind'],
  ['gratitude', 'Gratitude', '🙏', 1, 'Mind'],
  ['walk', 'Daily walk', '🚶', 1, 'Movement'],
  ['stretch', 'Stretching', '🤸', 1, 'Movement'],
  ['meditation', 'Meditation', '🧘', 1, 'Mind'],
  ['fruit-and-vegetables', 'Fruit and vegetables', '🥦', 5, 'Nutrition'],
  ['workout', 'Workout', '💪', 1, 'Movement'],
  ['journal', 'Journal', '📓', 1, 'Mind'],
  ['movement-breaks', 'Stand and move', '🧍', 4, 'Movement'],
  ['daylight', 'Morning daylight', '🌅', 1, 'Rest'],
  ['screens-off', 'Screens off before bed', '🌙', 1, 'Rest'],
  ['home-cooking', 'Cook at home', '🍳', 1, 'Nutrition'],
  ['reach-out', 'Reach out to someone', '💬', 1, 'Everyday'],
  ['tidy', 'Ten-minute tidy', '🧹', 1, 'Everyday'],
  ['floss', 'Floss', '🦷', 1, 'Everyday'],
  ['learn', 'Learn something', '🎓', 1, 'Mind'],
];

export const habitTemplates = {
  table: 'habitTemplates',
  rows: TEMPLATES.map(([id, name, icon, defaultTarget, category], index) => ({
    id,
    name,
    icon,
    defaultTarget,
    category,
    position: (index + 1) * 10,
  })),
};
