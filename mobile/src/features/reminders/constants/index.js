export const REMINDER_CHANNEL = 'reminders';
export const MESSAGE_CHANNEL = 'daily-message';

/** The category whose notifications carry the "Log one" button, and that button's id. */
export const LOG_ONE = 'logOne';
