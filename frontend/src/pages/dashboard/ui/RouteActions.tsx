export function RouteActions() {
  return null;
}
