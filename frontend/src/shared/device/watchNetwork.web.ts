// NetInfo's web part listens only for changes of a connection's quality where a browser reports those.
export function watchNetwork(
  listener: (isOnline: boolean) => void
): () => void {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
