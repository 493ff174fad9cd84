// The local version of store billing: the receipt "pro" buys 30 days, and "expired" ends them.
import { DAY_MS } from '../../core/index.js';

const EXPIRY_DAYS = new Map([
  ['pro', 30],
  ['expired', -1],
]);

export const testVerifier = {
  async verify({ platform, receipt }, { now }) {
    const days = platform === 'test' ? EXPIRY_DAYS.get(receipt) : undefined;
    return days ? { expiresAt: now + days * DAY_MS } : null;
  },
};
