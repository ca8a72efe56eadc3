/** Has the browser ask before a reload or a closed tab, until stopped. */
export function warnBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
