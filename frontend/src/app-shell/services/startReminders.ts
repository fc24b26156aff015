export function startReminders(): () => void {
  return () => {};
}
