export interface Attributes {
  lat?: string;
  lon?: string;
}

/** Only for exactly `lat="…" lon="…"`, in either order. */
function plainAttributes(text: string): Attributes | undefined {
  const parts = text.split('"');
  if (parts.length !== 5) return undefined;
  const [first, second] = [parts[0], parts[2]];
  if (first === ' lat=' && second === ' lon=') {
    return { lat: parts[1], lon: parts[3] };
  }
  if (first === ' lon=' && second === ' lat=') {
    return { lat: parts[3], lon: parts[1] };
  }
  return undefined;
}

/**
 * Most of a long file is one plainly written point after another, which needs
 * no parser. This takes such points from the start of a piece, and returns the
 * text from the first thing that is not one.
 */
export function takePlainPoints(
  piece: string,
  name: string,
  onPoint: (attributes: Attributes, inner: string) => void
): string {
  const opening = `<${name}`;
  const closing = `</${name}>`;
  let start = 0;
  while (piece.startsWith(opening, start)) {
    let end = piece.indexOf('>', start);
    const attributes = plainAttributes(
      piece.slice(start + opening.length, end)
    );
    if (end < 0 || !attributes) break;

    let inner = '';
    if (piece[end - 1] !== '/') {
      const innerStart = end + 1;
      end = piece.indexOf(closing, innerStart);
      inner = piece.slice(innerStart, end);
      if (end < 0 || inner.includes('<!') || inner.includes(opening)) break;
    }
    onPoint(attributes, inner);
    start = piece.indexOf('<', end + 1);
    if (start < 0) return '';
  }
  return piece.slice(start);
}
