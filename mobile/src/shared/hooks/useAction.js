import { useRef, useState } from 'react';

/** Runs one async job at a time and holds its `busy` and `error`. `run` never throws; `retry` repeats it. */
export function useAction(job) {
  const [state, setState] = useState({ busy: false, error: null });
  const last = useRef({ running: false, args: [] });

  async function run(...args) {
    if (last.current.running) return;
    last.current = { running: true, args };
    setState({ busy: true, error: null });
    try {
      await job(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    } finally {
      last.current.running = false;
    }
  }

  return { ...state, run, retry: () => run(...last.current.args), clear: () => setState({ busy: false, error: null }) };
}
