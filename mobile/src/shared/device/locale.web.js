// expo-localization's web version reports neither the week's first day nor the clock style.

export function readClock() {
  const now = new Date();
  const wall = new Date(now - now.getTimezoneOffset() * 60_000).toISOString();
  let timeZone;
  return {
    today: wall.slice(0, 10),
    time: wall.slice(11, 16),
    // Intl's first use is slow, and Today's first frame needs no zone name.
    get timeZone() {
      return (timeZone ??= new Intl.DateTimeFormat().resolvedOptions().timeZone);
    },
  };
}

export const uses24HourClock = () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export function localeWeekStart() {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7; // Firefox has no week information.
}
