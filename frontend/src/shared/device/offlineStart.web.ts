/** Keeps the app's own files in the browser, which allows it on HTTPS and on localhost. */
export function prepareOfflineStart(): void {
  // Without the worker, the app still runs while its server can be reached.
  if (!__DEV__) navigator.serviceWorker?.register('/worker.js').catch(() => {});
}
