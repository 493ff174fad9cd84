import { wallClock } from '@wellness/core/zones';
import { create } from 'zustand';
import { onForeground } from '../device/foreground';
import { deviceTimeZone } from '../device/locale';

function readClock() {
  const timeZone = deviceTimeZone();
  const { date, time } = wallClock(Date.now(), timeZone);
  return { today: date, time, timeZone };
}

/** The device's date, HH:mm and zone. Everything reads them here, so the whole app turns over together. */
export const useClock = create(readClock);

export const useToday = () => useClock((clock) => clock.today);

export function startClock() {
  let timer;
  function tick() {
    clearTimeout(timer);
    useClock.setState(readClock());
    timer = setTimeout(tick, 60_000 - (Date.now() % 60_000));
  }
  tick();
  const stopWatching = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
