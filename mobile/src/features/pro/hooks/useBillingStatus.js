import { useCallback, useState } from 'react';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { billing } from '../services/billing';

/** Billing's status, kept up to date while its screen shows. */
export function useBillingStatus() {
  const [state, setState] = useState({ status: null, error: null });
  const retry = useCallback(() => {
    billing.getStatus().then(
      (status) => setState({ status, error: null }),
      (error) => setState(({ status }) => ({ status, error })),
    );
  }, []);
  useRefresh(retry);
  return { ...state, retry };
}
