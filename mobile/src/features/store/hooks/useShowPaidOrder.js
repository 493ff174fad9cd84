import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { toast } from '@/shared/components';

/** Opens the confirmation so that Back leads to the store, unless the buyer has moved on meanwhile. */
export function useShowPaidOrder() {
  const navigation = useNavigation();
  return useCallback(
    (order) => {
      if (!navigation.isFocused()) return toast('Your order is paid.');
      const { routes } = navigation.getState();
      const kept = routes.slice(0, routes.findIndex(({ name }) => name === 'Store') + 1);
      return navigation.reset({
        index: kept.length,
        routes: [...kept, { name: 'Order', params: { order, justPaid: true } }],
      });
    },
    [navigation],
  );
}
