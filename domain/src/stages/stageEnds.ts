/** `Bergen – Voss`, or the one end that has a name. */
export function stageEnds({
  fromName,
  toName,
}: {
  fromName?: string;
  toName?: string;
}): string {
  return [fromName, toName].filter(Boolean).join(' – ');
}
