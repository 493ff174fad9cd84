/** Calls back with each storage key that another tab changes. */
export function onOtherTabWrite(listener) {
  const relay = (event) => listener(event.key ?? '');
  window.addEventListener('storage', relay);
  return () => window.removeEventListener('storage', relay);
}
