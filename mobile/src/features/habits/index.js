export { HabitsGate } from './components/HabitsGate';
export { StreakMark } from './components/StreakMark';
export { habitAccent } from './constants/icons';
export { closeHabitEditor, openHabitEditor, useHabitEditor } from './hooks/useHabitEditor';
export { dayProgressOf, useHabits, useHabitStats } from './hooks/useHabits';
export { addHabit } from './services/habitActions';
export { keepHabitTemplates } from './services/templates';
export { scheduleLabel } from './utils/scheduleLabel';
