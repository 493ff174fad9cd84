import { useEffect, useRef } from 'react';
import { onReconnect } from '../api';

/** Runs a useAction for each new `input`, and repeats a run that failed offline once the connection returns. */
export function useAutoRun(action, input) {
  const latest = useRef(action);
  useEffect(() => {
    latest.current = action;
  });
  useEffect(() => {
    if (input) latest.current.run(input);
  }, [input]);
  useEffect(() => onReconnect(() => latest.current.error?.code === 'offline' && latest.current.retry()), []);
}
