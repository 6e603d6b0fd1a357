export function onReconnect(listener: () => void): () => void {
  const notify = (): void => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
}
