export function TripsAd() {
  return null;
}
