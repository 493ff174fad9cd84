// expo-localization's web version reports neither the week's first day nor the clock style.
export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const uses24HourClock = () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;

export function localeWeekStart() {
  const locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7; // Firefox has no week information.
}
