// The rules that the app and the API share. The app imports single files, to keep start-up light.
export * from './dates.js';
export * from './digest.js';
export * from './habitMerge.js';
export * from './habitRules.js';
export * from './limits.js';
export * from './links.js';
export * from './log.js';
export * from './reminderPlan.js';
export * from './reminderSlots.js';
export * from './pro.js';
export * from './schemas/account.js';
export * from './schemas/chat.js';
export * from './schemas/fields.js';
export * from './schemas/habit.js';
export * from './streaks.js';
export * from './zones.js';
