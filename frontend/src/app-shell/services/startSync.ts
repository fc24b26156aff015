export function startSync(): () => void {
  return () => {};
}
