/**
 * The address to open, if the text is an http or https one. Records also come
 * from spreadsheets and other members, so no other scheme is ever followed.
 */
export function webLink(text = ''): string | undefined {
  const address = text.trim();
  if (/^https?:\/\/[^\s/\\?#]\S*$/i.test(address)) {
    // Android matches schemes in lower case only.
    return address.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  }
  const isBareHost = /^[^\s/\\:@?#.]+(\.[^\s/\\:@?#.]+)+([/?#]\S*)?$/.test(
    address
  );
  return isBareHost ? `https://${address}` : undefined;
}

/** Dials the first number in the text. The zero in `+49 (0)30` is not dialled. */
export function phoneLink(text = ''): string | undefined {
  const [written = ''] = /\+?[\d(][\d\s()./\-–]*/.exec(text) ?? [];
  const dialled = written.startsWith('+')
    ? written.replace('(0)', '')
    : written;
  const number = dialled.replace(/[^\d+]/g, '');
  return number.length >= 3 ? `tel:${number}` : undefined;
}

export function mailLink(text = '', subject?: string): string | undefined {
  const parts = text.trim().split('@');
  if (parts.length !== 2 || parts.includes('')) return undefined;
  const link = `mailto:${parts.map(encodeURIComponent).join('@')}`;
  return subject ? `${link}?subject=${encodeURIComponent(subject)}` : link;
}
