export function TonightSection() {
  return null;
}
