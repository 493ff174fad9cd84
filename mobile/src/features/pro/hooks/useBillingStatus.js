import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onReconnect } from '@/shared/api';
import { billing } from '../services/billing';

/** Billing's status, read whenever the screen is focused or the connection returns. */
export function useBillingStatus() {
  const [state, setState] = useState({ status: null, error: null });
  const retry = useCallback(() => {
    billing.getStatus().then(
      (status) => setState({ status, error: null }),
      (error) => setState(({ status }) => ({ status, error })),
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      retry();
      return onReconnect(retry);
    }, [retry]),
  );
  return { ...state, retry };
}
