/** `now` is in milliseconds. */
export const isPro = (user, now) => user?.tier === 'pro' && Date.parse(user.proUntil) > now;
