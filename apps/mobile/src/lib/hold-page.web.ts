/**
 * Until stopped, the browser asks before a reload or a closed tab, and its Back button calls
 * `onBack` instead. The router would reset its state for that button, past `usePreventRemove`.
 */
export function holdPage(onBack: () => void): () => void {
  const held = new AbortController();
  const { signal } = held;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => held.abort();
}
