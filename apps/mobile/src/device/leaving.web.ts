/** Has the browser ask before the tab is closed or reloaded. Returns the way to stop. */
export function askBeforeClosing(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
