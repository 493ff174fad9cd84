import { useState } from 'react';
import { ApiError } from '@/shared/api';
import { confirm } from '@/shared/components';
import { useAction } from '@/shared/hooks/useAction';
import { placeOrder, wasPaid } from '../services/checkout';
import { totalLabel } from '../utils/money';
import { useShowPaidOrder } from './useShowPaidOrder';

const agreeTo = (changed, shown) =>
  confirm({
    title: 'The price has changed',
    message: `Your total is now ${totalLabel(changed)}, not ${totalLabel(shown)}. You have not been charged.`,
    action: `Pay ${totalLabel(changed)}`,
    cancel: 'Not now',
  });

/** A useAction that pays for `quote`, which starts as the prices that the cart showed. A decline is its error. */
export function usePayment(cartQuote) {
  const [quote, setQuote] = useState(cartQuote);
  const showPaidOrder = useShowPaidOrder();

  async function pay(shown, details) {
    try {
      const order = await placeOrder(shown, details);
      if (!wasPaid(order)) throw new ApiError('declined', order.failure);
      showPaidOrder(order);
    } catch (error) {
      if (error.code !== 'price_changed') throw error;
      setQuote(error.body.quote);
      if (await agreeTo(error.body.quote, shown)) await pay(error.body.quote, details);
    }
  }

  return { ...useAction((details) => pay(quote, details)), quote };
}
