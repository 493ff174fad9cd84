import { isTimeZone } from '@wellness/core/zones';

/** A device may name a zone that Intl refuses, such as GMT+05:00 or Etc/Unknown. Then the nearest whole hour serves. */
export function usableZone(name) {
  if (name && isTimeZone(name)) return name;
  const hoursBehind = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`; // These names count westward.
}
