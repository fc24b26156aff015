export function AdSettings() {
  return null;
}
