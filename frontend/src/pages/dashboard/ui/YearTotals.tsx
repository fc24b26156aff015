export function YearTotals() {
  return null;
}
