export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const stopper = new AbortController();
  window.addEventListener('online', () => onChange(true), { signal: stopper.signal });
  window.addEventListener('offline', () => onChange(false), { signal: stopper.signal });
  return () => stopper.abort();
}
