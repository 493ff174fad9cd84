// Every name here but Today has an entry in laterScreens.js.

export const TABS = [
  { name: 'Today', icon: 'Sun' },
  { name: 'Habits', icon: 'ListChecks' },
  { name: 'Chat', icon: 'MessageCircle' },
  { name: 'Routines', icon: 'Dumbbell' },
  { name: 'More', icon: 'Ellipsis' },
];

/** Any tab's stack can push these, so `navigation.navigate(name)` works from anywhere and Back returns. */
export const PUSHED = [
  'Habit',
  'HabitTemplates',
  'Conversation',
  'ChatHistory',
  'Mindfulness',
  'MindfulHistory',
  'Games',
  'Insights',
  'Routine',
  'RoutineEditor',
  'RoutineTemplate',
  'ShareRoutine',
  'OwnShares',
  'ImportRoutine',
  'Friends',
  'Store',
  'Product',
  'Cart',
  'Checkout',
  'Order',
  'Orders',
  'Profile',
];

/** Full-screen activities, above the tabs. */
export const MODALS = ['Player', 'Game'];
