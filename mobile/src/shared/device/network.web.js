// NetInfo listens to navigator.connection in Chromium, which misses going offline and back.
export function watchNetwork(_healthUrl, onChange) {
  const report = () => onChange(navigator.onLine);
  const events = ['online', 'offline'];
  for (const event of events) window.addEventListener(event, report);
  report();
  return () => events.forEach((event) => window.removeEventListener(event, report));
}
