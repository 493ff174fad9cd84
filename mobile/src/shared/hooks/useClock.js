import { create } from 'zustand';
import { onForeground } from '../device/foreground';
import { onPossibleWake, readClock } from '../device/locale';

/** The device's date, HH:mm and zone. Everything reads them here, so the whole app turns over together. */
export const useClock = create(readClock);

export const useToday = () => useClock((clock) => clock.today);

const minuteNow = () => Math.floor(Date.now() / 60_000);

export function startClock() {
  let timer;
  let shownMinute;
  function awaitNextMinute() {
    shownMinute = minuteNow();
    clearTimeout(timer);
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
  }
  function tick() {
    useClock.setState(readClock());
    awaitNextMinute();
  }
  useClock.setState(readClock(), true); // Replacing, unlike merging, reads no field.
  awaitNextMinute();
  const stops = [onForeground(tick), onPossibleWake(() => minuteNow() !== shownMinute && tick())];
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
