import { isForeground, onForeground } from '../device/foreground';
import { watchNetwork } from '../device/network';
import { API_URL } from './address';
import { api } from './client';
import { setOnline, useConnection } from './connection';

const PROBE_MS = 5000;

/** Notices the way back online, which screens disabled by "You're offline" could not find out alone. */
export function startConnectionMonitor() {
  let hasNetwork = true;

  function probe() {
    if (useConnection.getState().online || !isForeground()) return;
    // The client records the outcome either way.
    api.get('/health', { signer: null, timeout: PROBE_MS }).catch(() => {});
  }

  const timer = setInterval(() => hasNetwork && probe(), PROBE_MS);
  const stops = [
    () => clearInterval(timer),
    onForeground(probe),
    watchNetwork(`${API_URL}/health`, (connected) => {
      hasNetwork = connected;
      if (connected) probe();
      else setOnline(false);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
