export function watchLinks(listener) {
  const { href, search } = window.location;
  if (search.includes('open=')) {
    // Keeps a sign-in token out of the history, and a reload from using the link twice.
    window.history.replaceState(null, '', '/');
    listener(href);
  }
  return () => {};
}
