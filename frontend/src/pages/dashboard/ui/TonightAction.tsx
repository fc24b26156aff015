export function TonightAction() {
  return null;
}
