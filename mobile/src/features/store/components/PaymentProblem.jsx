import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/shared/components';
import { copy } from '@/shared/copy';

const CART_FAULTS = ['out_of_stock', 'not_for_sale', 'mixed_currencies'];
const NO_ANSWER = ['offline', 'timeout'];

/** Why a payment did not go through, and what to do next. */
export function PaymentProblem({ error: { code, message, status }, onRetry }) {
  const navigation = useNavigation();
  const notice = (props) => <Notice tone="error" title={message} {...props} />;
  const retry = { label: copy.retry, onPress: onRetry };

  if (code === 'declined') return notice({ text: 'You were not charged, and your cart is kept. Try another card.' });
  if (CART_FAULTS.includes(code)) return notice({ action: { label: 'Back to your cart', onPress: navigation.goBack } });
  if (NO_ANSWER.includes(code)) {
    return notice({ title: 'No answer came', text: 'Trying again will not charge you twice.', action: retry });
  }
  if (code === 'order_differs') {
    return notice({ title: 'Your last payment is still being confirmed', text: 'Try again in three minutes.' });
  }
  return notice({ action: status >= 500 ? retry : null });
}
