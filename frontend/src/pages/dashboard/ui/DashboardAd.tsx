export function DashboardAd() {
  return null;
}
