// Wording that more than one feature shows.
export const copy = {
  appName: 'Wellness Habit Builder',
  offline: "You're offline",
  offlineDetail: 'Check your connection, then try again.',
  timedOut: 'The server took too long to answer.',
  unexpected: 'Something went wrong. Please try again.',
  retry: 'Try again',
};
