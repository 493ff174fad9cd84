/** Calls back with each storage key that another tab changes. */
export function onOtherTabWrite(listener) {
  const relay = (event) => listener(event.key ?? '');
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}

/** Browsers offer locks on https and localhost only, so on the LAN of `npm run phone` the job just runs. */
export const oneTabAtATime = (name, job) => (navigator.locks ? navigator.locks.request(name, job) : job());
