export function SyncBanners() {
  return null;
}
