import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { onReconnect } from '@/shared/api';
import { findUnansweredOrder, wasPaid } from '../services/checkout';
import { useShowPaidOrder } from './useShowPaidOrder';

/** Asks what became of an order whose answer was lost. Shows it if it was paid, and otherwise gives it. */
export function useUnansweredOrder() {
  const [order, setOrder] = useState(null);
  const showPaidOrder = useShowPaidOrder();
  useFocusEffect(
    useCallback(() => {
      async function check() {
        // Paying asks again first, so a failure here costs nothing.
        const found = await findUnansweredOrder().catch(() => null);
        if (wasPaid(found)) showPaidOrder(found);
        else setOrder(found);
      }
      check();
      return onReconnect(check);
    }, [showPaidOrder]),
  );
  return order;
}
