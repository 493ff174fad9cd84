import { colors } from '@/shared/theme';

export const STATUSES = {
  pending: { text: 'Pending', color: colors.warning, detail: 'We are confirming the payment.' },
  paid: { text: 'Paid', color: colors.done, detail: 'We are getting it ready.' },
  failed: { text: 'Failed', color: colors.danger, detail: 'You were not charged.' },
  shipped: { text: 'Shipped', color: colors.done, detail: 'It is on its way.' },
  cancelled: { text: 'Cancelled', color: colors.soft, detail: 'The store cancelled this order.' },
};

export const orderNumber = ({ id }) => `Order ${id.slice(0, 8).toUpperCase()}`;
