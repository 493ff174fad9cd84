import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { api, useOnline } from '@/shared/api';
import { useToday } from '@/shared/hooks/useClock';
import { syncNow, useProfile } from '@/storage';

// The server does the counting, so it must have every check-off and setting first.
async function fetchWeek() {
  await syncNow();
  return api.get('/insights');
}

/** `{ data, error, reload }` for RemoteView. A failure keeps the last answer. */
export function useInsights() {
  const [result, setResult] = useState({});
  const [tries, setTries] = useState(0);
  const focused = useIsFocused();
  const online = useOnline();
  const today = useToday();
  const proUntil = useProfile((profile) => profile.proUntil);

  useEffect(() => {
    if (!focused) return undefined;
    let current = true;
    fetchWeek().then(
      (data) => current && setResult({ data }),
      (error) => current && setResult(({ data }) => ({ data, error })),
    );
    return () => {
      current = false;
    };
  }, [focused, online, today, proUntil, tries]);

  function reload() {
    setResult(({ data }) => ({ data }));
    setTries(tries + 1);
  }
  return { ...result, reload };
}
