export interface PickedFile {
  name: string;
  /** In bytes, so that a file past a limit is refused without being read. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
  /** Removes the app's temporary copy. Call it once the bytes are read or refused. */
  discard: () => void;
}

export const fileFormats = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  ics: { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
};

export interface OutgoingFile {
  /** Any text, such as a trip's title; the file's name is made from it. */
  title: string;
  format: keyof typeof fileFormats;
  text: string;
}
