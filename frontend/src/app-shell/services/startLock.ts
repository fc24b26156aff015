export function startLock(): () => void {
  return () => {};
}
