export function AttentionSection() {
  return null;
}
