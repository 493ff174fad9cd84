import { useCallback, useState } from 'react';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { findUnansweredOrder, wasPaid } from '../services/checkout';
import { useShowPaidOrder } from './useShowPaidOrder';

/** Asks what became of an order whose answer was lost. Shows it if it was paid, and otherwise gives it. */
export function useUnansweredOrder() {
  const [order, setOrder] = useState(null);
  const showPaidOrder = useShowPaidOrder();
  const check = useCallback(async () => {
    // Paying asks again first, so a failure here costs nothing.
    const found = await findUnansweredOrder().catch(() => null);
    if (wasPaid(found)) showPaidOrder(found);
    else setOrder(found);
  }, [showPaidOrder]);
  useRefresh(check);
  return order;
}
